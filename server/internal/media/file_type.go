package media

import (
	"path"
	"slices"
	"strings"
	"unicode"

	"github.com/gabriel-vasile/mimetype"
)

const (
	maxFileNameLength  = 255
	maxExtensionLength = 16
)

var unsupportedExtensions = strings.Fields(`
	.exe .com .dll .scr .msi .msix .msp .appx .bat .cmd .ps1 .psm1 .vbs .vbe .wsf .hta .js .jse .mjs
	.sh .bash .zsh .command .jar .apk .aab .xapk .ipa .app .dmg .pkg .deb .rpm .appimage .lnk .reg
	.py .pl .rb .php`)

var unsupportedTypes = []string{
	"application/vnd.microsoft.portable-executable", "application/x-elf", "application/x-mach-binary",
	"application/x-java-applet", "application/wasm", "application/x-ms-shortcut",
	"application/x-ms-installer", "application/vnd.android.package-archive", "application/java-archive",
	"application/vnd.debian.binary-package", "application/x-rpm", "application/x-xar",
	"application/x-chrome-extension", "text/x-shellscript", "text/javascript", "text/x-python",
	"text/x-perl", "text/x-ruby", "text/x-php", "text/x-lua", "text/x-tcl",
}

// IsUnsupportedFileName reports whether the extension is that of an executable, an installer or a
// script. Windows ignores trailing dots and spaces, so they are ignored here too.
func IsUnsupportedFileName(fileName string) bool {
	extension := path.Ext(strings.TrimRight(fileName, ". "))
	return slices.Contains(unsupportedExtensions, strings.ToLower(extension))
}

func isUnsupportedType(detected *mimetype.MIME) bool {
	for candidate := detected; candidate != nil; candidate = candidate.Parent() {
		if slices.ContainsFunc(unsupportedTypes, candidate.Is) {
			return true
		}
	}
	return false
}

// normalizeFileName returns the last path element of fileName, without control characters and
// within maxFileNameLength code points. A shortened name keeps its extension.
func normalizeFileName(fileName string) string {
	baseName := fileName[strings.LastIndexAny(fileName, `/\`)+1:]
	baseName = strings.TrimSpace(strings.Map(func(r rune) rune {
		// A bidirectional override can disguise the extension.
		if unicode.IsControl(r) || unicode.Is(unicode.Bidi_Control, r) {
			return -1
		}
		return r
	}, baseName))

	if runes := []rune(baseName); len(runes) > maxFileNameLength {
		return string(runes[:maxFileNameLength-maxExtensionLength]) + string(runes[len(runes)-maxExtensionLength:])
	}
	if strings.Trim(baseName, ".") == "" {
		return "file"
	}
	return baseName
}
