package permissions_test

import (
	"testing"

	"tercet/server/test/testserver"
)

func sendImportFile(suffix string) func(*testing.T, *fixture) request {
	return func(t *testing.T, f *fixture) request {
		body, contentType := testserver.EncodeFileUpload(t, "tasks.csv", []byte("Title\nBook the hall"))
		return request{method: "POST", path: testserver.GetProjectPath(f.project) + suffix, body: body, options: []testserver.RequestOption{contentType}}
	}
}

var importExportCases = []permissionCase{
	{"previewImport", allowMembers(200), sendImportFile("/import-previews")},
	{"createImport", allowMembers(201), sendImportFile("/imports")},
	{"exportProjectJson", allowMembers(200), sendToProject("GET", "/export.json", nil)},
	{"exportProjectCsv", allowMembers(200), sendToProject("GET", "/export.csv", nil)},
	{"getCalendarFeed", allowMembers(200), sendToProject("GET", "/calendar-feed", nil)},
	{"resetCalendarFeed", allowMembers(200), sendToProject("POST", "/calendar-feed", nil)},
	{"deleteCalendarFeed", allowMembers(204), sendToProject("DELETE", "/calendar-feed", nil)},
}
