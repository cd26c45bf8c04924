package main

import (
	"io"
	"net/http"
	"path"
	"slices"

	"tercet/server/test/fakedropbox"
)

// dropboxPage edits the fake as a Dropbox user would, and then sends its webhook.
type dropboxPage struct {
	fake *fakedropbox.Server
}

func (p dropboxPage) listFolders() any {
	type folderWithFiles struct {
		fakedropbox.Entry
		Files []fakedropbox.Entry
	}
	entries := p.fake.ListEntries()
	var folders []folderWithFiles
	for _, folder := range entries {
		if folder.IsFolder {
			files := slices.DeleteFunc(slices.Clone(entries), func(entry fakedropbox.Entry) bool {
				return entry.IsFolder || entry.Account != folder.Account || path.Dir(entry.Path) != folder.Path
			})
			folders = append(folders, folderWithFiles{folder, files})
		}
	}
	return folders
}

func (p dropboxPage) submit(request *http.Request) error {
	account, entryPath := request.FormValue("account"), request.FormValue("path")
	switch request.FormValue("action") {
	case "add":
		if err := p.addFile(request, account, entryPath); err != nil {
			return err
		}
	case "delete":
		p.fake.DeleteEntry(account, entryPath)
	case "revoke":
		p.fake.OAuth.RevokeAccount(account)
	}
	return p.fake.Notify(account)
}

func (p dropboxPage) addFile(request *http.Request, account, folderPath string) error {
	file, header, err := request.FormFile("file")
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	content, err := io.ReadAll(file)
	if err != nil {
		return err
	}
	p.fake.AddEntry(fakedropbox.Entry{Account: account, Path: folderPath + "/" + header.Filename, Content: content})
	return nil
}
