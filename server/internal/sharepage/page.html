{{define "logo"}}<svg class="logo" viewBox="0 -4 80 80" aria-hidden="true">
  <path class="logo-check" d="M3 12l6.5 6.5L22 4" stroke-width="6"/>
  <circle class="logo-dot" cx="12" cy="36" r="8.5"/>
  <circle class="logo-ring" cx="12" cy="60" r="7" stroke-width="5"/>
  <path class="logo-lines" d="M37 12h38M37 36h27M37 60h34" stroke-width="9"/>
</svg>{{end -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="referrer" content="no-referrer">
  <title>{{.Title}} · Tercet</title>
  <link rel="icon" href="..{{.IconPath}}" type="image/svg+xml">
  <link rel="stylesheet" href="..{{.StylesPath}}">
</head>
<body class="share-page">
  <header>
    {{template "logo"}}
    <span class="wordmark">TERCET</span>
    <p class="save-status" role="status"></p>
  </header>
  {{- if .Note}}
  <main>
    {{- if .Note.CanEdit}}
    <noscript><div class="notice"><p>Turn on JavaScript to edit this note.</p></div></noscript>
    {{- end}}
    <article>
      <div class="note-title"><h1>{{.Title}}</h1></div>
      <div class="note-content">{{.ContentHTML}}</div>
    </article>
  </main>
  <footer>Anyone with this link can read this note.</footer>
  <script id="note-data" type="application/json">{{.Note}}</script>
  {{- else}}
  <main>
    <div class="page-message">
      {{template "logo"}}
      <h1>{{.Title}}</h1>
      <p>{{.Message}}</p>
    </div>
  </main>
  {{- end}}
  <script src="..{{.ScriptPath}}" defer></script>
</body>
</html>
