package sharepage

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	_ "embed"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/gin-gonic/gin"
)

var (
	//go:embed assets/editor.gen.js
	scriptSource []byte
	//go:embed assets/editor.gen.css
	stylesSource []byte
	//go:embed assets/icon.svg
	iconSource []byte

	script = newAsset("editor.js", "text/javascript; charset=utf-8", scriptSource)
	styles = newAsset("editor.css", "text/css; charset=utf-8", stylesSource)
	icon   = newAsset("icon.svg", "image/svg+xml", iconSource)
)

// asset is a static file. Its path contains its hash, so browsers may cache it forever.
type asset struct {
	path          string
	contentType   string
	content       []byte
	getCompressed func() []byte
}

func newAsset(name, contentType string, content []byte) asset {
	hash := sha256.Sum256(content)
	return asset{
		path:          fmt.Sprintf("/assets/%x/%s", hash[:8], name),
		contentType:   contentType,
		content:       content,
		getCompressed: sync.OnceValue(func() []byte { return compressContent(content) }),
	}
}

func compressContent(content []byte) []byte {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	// Writing to a bytes.Buffer cannot fail.
	_, _ = writer.Write(content)
	_ = writer.Close()
	return compressed.Bytes()
}

func (a asset) serve(c *gin.Context) {
	c.Header("Cache-Control", "public, max-age=31536000, immutable")
	c.Header("Vary", "Accept-Encoding")
	if !strings.Contains(c.GetHeader("Accept-Encoding"), "gzip") {
		c.Data(http.StatusOK, a.contentType, a.content)
		return
	}
	c.Header("Content-Encoding", "gzip")
	c.Data(http.StatusOK, a.contentType, a.getCompressed())
}
