package fakedropbox

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"
)

const (
	// pageSize is small, so that most listings have several pages.
	pageSize      = 2
	maxNameLength = 255
)

var disallowedNames = []string{".ds_store", "desktop.ini", "thumbs.db"}

// listing is the state behind a cursor.
type listing struct {
	folderPath string
	// unsent holds the metadata that the next pages return.
	unsent      []jsonObject
	changeIndex int
}

func (s *Server) revokeToken(request call) Response {
	s.OAuth.RevokeAccount(request.account)
	return Response{}
}

// describeAccount creates the folders of a new account.
func (s *Server) describeAccount(request call) Response {
	if !slices.ContainsFunc(s.entries, func(entry *Entry) bool { return entry.Account == request.account }) {
		for _, folderPath := range initialFolderPaths {
			s.addEntry(Entry{Account: request.account, Path: folderPath, IsFolder: true})
		}
	}
	return Response{Body: jsonObject{
		"account_id": getAccountID(request.account), "email": request.account,
		"root_info": jsonObject{".tag": "user", "root_namespace_id": "1", "home_namespace_id": "1"},
	}}
}

func (s *Server) describeEntry(request call) Response {
	entry := s.findEntry(request.account, request.Path)
	if entry == nil {
		return buildPathError("not_found")
	}
	return Response{Body: entry.toMetadata()}
}

func (s *Server) createFolder(request call) Response {
	switch {
	case !strings.HasPrefix(request.Path, "/"):
		return buildPathError("malformed_path")
	case s.findEntry(request.account, request.Path) != nil:
		return buildPathError("conflict")
	}
	created := s.addEntry(Entry{Account: request.account, Path: request.Path, IsFolder: true})
	return Response{Body: jsonObject{"metadata": created.toMetadata()}}
}

func (s *Server) listFolder(request call) Response {
	folder := s.findEntry(request.account, request.Path)
	if folder == nil {
		return buildPathError("not_found")
	}
	state := listing{folderPath: folder.Path, changeIndex: len(s.changes)}
	for _, entry := range s.entries {
		if entry.Account == request.account && isChildPath(entry.Path, folder.Path) {
			state.unsent = append(state.unsent, entry.toMetadata())
		}
	}
	return s.buildPage(state)
}

func (s *Server) continueListing(request call) Response {
	state, exists := s.cursors[request.Cursor]
	switch {
	case !exists:
		return buildError(http.StatusConflict, jsonObject{".tag": "reset"})
	case s.findEntry(request.account, state.folderPath) == nil:
		return buildPathError("not_found")
	}
	state.unsent = slices.Clone(state.unsent)
	for _, logged := range s.changes[state.changeIndex:] {
		if logged.account == request.account && isChildPath(logged.path, state.folderPath) {
			state.unsent = append(state.unsent, logged.metadata)
		}
	}
	state.changeIndex = len(s.changes)
	return s.buildPage(state)
}

func (s *Server) buildPage(state listing) Response {
	entryCount := min(pageSize, len(state.unsent))
	entries := append([]jsonObject{}, state.unsent[:entryCount]...)
	state.unsent = state.unsent[entryCount:]
	cursor := rand.Text()
	s.cursors[cursor] = state
	return Response{Body: jsonObject{"entries": entries, "cursor": cursor, "has_more": len(state.unsent) > 0}}
}

// uploadFile takes a path that is relative to a folder's ID. It refuses the options that can
// overwrite a file or duplicate it on a retry.
func (s *Server) uploadFile(request call) Response {
	folderID, name, _ := strings.Cut(request.Path, "/")
	folder := s.findEntry(request.account, folderID)
	switch {
	case request.Mode.Tag != "add" || request.Autorename:
		return Response{Status: http.StatusBadRequest, Body: "mode must be add, without autorename"}
	case request.ContentHash != computeContentHash(request.content):
		return buildError(http.StatusConflict, jsonObject{".tag": "content_hash_mismatch"})
	case folder == nil || utf8.RuneCountInString(name) > maxNameLength:
		return BuildUploadError("malformed_path")
	case slices.Contains(disallowedNames, strings.ToLower(name)):
		return BuildUploadError("disallowed_name")
	}

	file := s.findEntry(request.account, folder.Path+"/"+name)
	if file == nil {
		file = s.addEntry(Entry{Account: request.account, Path: folder.Path + "/" + name, Content: request.content})
	}
	switch {
	case file.IsFolder || !bytes.Equal(file.Content, request.content):
		return BuildUploadError("conflict")
	case s.FailsAfterUploading.Load():
		return Response{Status: http.StatusInternalServerError, Body: "Internal Server Error"}
	default:
		return Response{Body: file.toMetadata()}
	}
}

func (s *Server) downloadFile(request call) Response {
	file := s.findEntry(request.account, request.Path)
	if file == nil {
		return buildPathError("not_found")
	}
	metadata, _ := json.Marshal(file.toMetadata())
	return Response{Header: http.Header{"Dropbox-Api-Result": {string(metadata)}}, Body: string(file.Content)}
}
