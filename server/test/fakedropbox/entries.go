package fakedropbox

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"path"
	"slices"
	"strings"

	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/contenthash"
)

var initialFolderPaths = []string{"/Photos", "/Personal", "/Work", "/Work/Spring Fair", "/Work/Invoices", "/Work/Website launch"}

// Entry is a file or a folder.
type Entry struct {
	ID       string
	Account  string
	Path     string
	IsFolder bool
	Content  []byte
	// ReportedSize replaces the length of Content in the metadata, unless it is zero.
	ReportedSize int
	// IsCloudDocument makes the file not downloadable.
	IsCloudDocument bool
}

// change is an element of the log that cursors follow.
type change struct {
	account  string
	path     string
	metadata jsonObject
}

// AddEntry adds a file or a folder, as the account's user would.
func (s *Server) AddEntry(entry Entry) Entry {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return *s.addEntry(entry)
}

// ListEntries returns the entries of every account, oldest first.
func (s *Server) ListEntries() []Entry {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var entries []Entry
	for _, entry := range s.entries {
		entries = append(entries, *entry)
	}
	return entries
}

// MoveEntry moves an entry with all that it contains. Each appears as a deletion and an addition.
func (s *Server) MoveEntry(account, oldPath, newPath string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, entry := range s.removeTree(account, oldPath) {
		entry.Path = newPath + entry.Path[len(oldPath):]
		s.addEntry(*entry)
	}
}

// DeleteEntry deletes an entry with all that it contains.
func (s *Server) DeleteEntry(account, entryPath string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.removeTree(account, entryPath)
}

// ResetCursors expires every cursor.
func (s *Server) ResetCursors() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	clear(s.cursors)
}

func (s *Server) addEntry(entry Entry) *Entry {
	entry.ID = cmp.Or(entry.ID, "id:"+rand.Text())
	s.entries = append(s.entries, &entry)
	s.changes = append(s.changes, change{entry.Account, entry.Path, entry.toMetadata()})
	return &entry
}

func (s *Server) removeTree(account, rootPath string) (removed []*Entry) {
	s.entries = slices.DeleteFunc(s.entries, func(entry *Entry) bool {
		isInTree := entry.Account == account && strings.HasPrefix(entry.Path+"/", rootPath+"/")
		if isInTree {
			removed = append(removed, entry)
		}
		return isInTree
	})
	s.changes = append(s.changes, change{account, rootPath, buildMetadata("deleted", rootPath)})
	return removed
}

// findEntry takes an ID or a case-insensitive path. The empty path is the root.
func (s *Server) findEntry(account, pathOrID string) *Entry {
	if pathOrID == "" {
		return &Entry{Account: account, IsFolder: true}
	}
	for _, entry := range s.entries {
		if entry.Account == account && (entry.ID == pathOrID || strings.EqualFold(entry.Path, pathOrID)) {
			return entry
		}
	}
	return nil
}

func isChildPath(entryPath, folderPath string) bool {
	return strings.EqualFold(entryPath[:strings.LastIndex(entryPath, "/")], folderPath)
}

func buildMetadata(tag, entryPath string) jsonObject {
	return jsonObject{".tag": tag, "name": path.Base(entryPath), "path_display": entryPath, "path_lower": strings.ToLower(entryPath)}
}

func (e *Entry) toMetadata() jsonObject {
	metadata := buildMetadata("folder", e.Path)
	metadata["id"] = e.ID
	if !e.IsFolder {
		metadata[".tag"], metadata["content_hash"] = "file", computeContentHash(e.Content)
		metadata["size"], metadata["is_downloadable"] = cmp.Or(e.ReportedSize, len(e.Content)), !e.IsCloudDocument
	}
	return metadata
}

func computeContentHash(content []byte) string {
	contentHash, _ := contenthash.Compute(bytes.NewReader(content))
	return contentHash
}
