<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.ProviderName}} (fake)</title>
    <style>
      body { font: 16px/1.5 system-ui; margin: 2rem auto; max-width: 26rem; padding: 0 1rem; overflow-wrap: anywhere; }
      input, button { font: inherit; padding: 0.6rem 1rem; margin: 0.25rem 0 1rem; }
      input { box-sizing: border-box; width: 100%; }
    </style>
  </head>
  <body>
    <h1>Allow Tercet to use {{.ProviderName}}?</h1>
    <p>This is a fake provider for development. Any account name works.</p>
    <ul>
      {{range .Scopes}}
      <li>{{.}}</li>
      {{end}}
    </ul>
    <form method="post">
      <label>Account <input name="account" value="{{.Account}}" required /></label>
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>
  </body>
</html>
