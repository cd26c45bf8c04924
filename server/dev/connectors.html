{{define "header"}}<!doctype html>
<html lang="en">
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>{{.}}</title>
<style>
  body { font: 15px/1.5 system-ui; margin: 2rem auto; max-width: 50rem; padding: 0 1rem; }
  form { display: flex; flex-wrap: wrap; gap: 0.5rem; align-items: center; margin: 0.5rem 0; }
  input, button, textarea { font: inherit; padding: 0.3rem 0.5rem; }
  textarea { flex: 1; }
  blockquote { white-space: pre-wrap; }
</style>
<h1>{{.}}</h1>
{{end}}

{{define "index"}}{{template "header" "Fake providers"}}
<p>Connect a provider in the app, under a project’s Integrations, and then act as that provider’s user here. The fakes lose their data when the server stops.</p>
<ul>
  <li><a href="/dev/providers/calendars">Google Calendar and Outlook, and the Pro subscription</a></li>
  <li><a href="/dev/providers/slack">Slack</a></li>
  <li><a href="/dev/providers/dropbox">Dropbox</a></li>
</ul>
{{end}}

{{define "slack"}}{{template "header" "Fake Slack"}}
<p>You post as Luis Ortega, in Slack’s markup: <code>&lt;@U0MARTA&gt;</code> mentions Marta. <a href="">Reload</a></p>
{{range $channel := .}}
<section aria-label="#{{.Name}} of {{.Account}}">
  <h2>#{{.Name}} of {{.Account}}{{if .IsArchived}} (archived){{end}}</h2>
  {{range $message := .Messages}}{{if not .ThreadTimestamp}}
  <form method="post">
    <input type="hidden" name="channel" value="{{$channel.ID}}" />
    <input type="hidden" name="ts" value="{{.Timestamp}}" />
    <textarea name="text" aria-label="Posted message" required>{{.Text}}</textarea>
    <button name="action" value="edit">Save</button>
    <button name="action" value="delete">Delete</button>
  </form>
  {{range $channel.Messages}}{{if eq .ThreadTimestamp $message.Timestamp}}<blockquote>{{.Text}}</blockquote>{{end}}{{end}}
  {{end}}{{end}}
  <form method="post">
    <input type="hidden" name="channel" value="{{.ID}}" />
    <input type="hidden" name="account" value="{{.Account}}" />
    <textarea name="text" aria-label="New message" placeholder="New message" required></textarea>
    <button name="action" value="post">Post</button>
    <button name="action" value="archive" formnovalidate>Archive channel</button>
    <button name="action" value="uninstall" formnovalidate>Uninstall Tercet</button>
  </form>
</section>
{{else}}<p>A channel appears here once it is chosen in the app.</p>{{end}}
{{end}}

{{define "dropbox"}}{{template "header" "Fake Dropbox"}}
<p><a href="">Reload</a></p>
{{range .}}
<section aria-label="{{.Path}} of {{.Account}}">
  <h2>{{.Path}} of {{.Account}}</h2>
  {{range .Files}}
  <form method="post">
    <input type="hidden" name="account" value="{{.Account}}" />
    <input type="hidden" name="path" value="{{.Path}}" />
    <span>{{.Path}} ({{len .Content}} bytes)</span>
    <button name="action" value="delete">Delete</button>
  </form>
  {{end}}
  <form method="post" enctype="multipart/form-data">
    <input type="hidden" name="account" value="{{.Account}}" />
    <input type="hidden" name="path" value="{{.Path}}" />
    <input type="file" name="file" aria-label="File" required />
    <button name="action" value="add">Add file</button>
    <button name="action" value="delete" formnovalidate>Delete folder</button>
    <button name="action" value="revoke" formnovalidate>Revoke access</button>
  </form>
</section>
{{else}}<p>Folders appear here once an account is connected in the app.</p>{{end}}
{{end}}
