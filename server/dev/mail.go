package main

import (
	"html/template"
	"net/http"

	"tercet/server/test/fakeoauth"
	"tercet/server/test/mailsink"
)

var inboxPage = template.Must(template.New("inbox").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tercet development mail</title>
<style>
  body { max-width: 640px; margin: 24px auto; padding: 0 16px; font: 16px/1.5 system-ui, sans-serif; }
  summary { padding: 12px 0; border-top: 1px solid #d3e0e6; cursor: pointer; }
  iframe { width: 100%; height: 460px; border: 0; }
</style>
<h1>Development mail</h1>
<p>Everything that the server sent since it started, newest first. <a href="">Refresh</a></p>
{{range .}}
<details>
  <summary><b>{{.Subject}}</b> to {{.To}}</summary>
  <iframe title="Message" loading="lazy" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="{{.HTML}}"></iframe>
</details>
{{else}}
<p>No mail yet.</p>
{{end}}
</html>`))

func (e *environment) addMailRoutes(sink *mailsink.Sink) {
	e.routes.HandleFunc("GET /dev/mail", func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Content-Type", "text/html; charset=utf-8")
		_ = inboxPage.Execute(writer, sink.ListMessages(request.FormValue("to")))
	})
	e.routes.HandleFunc("GET /dev/api/mail", func(writer http.ResponseWriter, request *http.Request) {
		fakeoauth.WriteJSON(writer, http.StatusOK, sink.ListMessages(request.FormValue("to")))
	})
}
