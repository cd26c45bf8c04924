<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #eef4f6; color: #05222f; font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; table-layout: fixed; overflow-wrap: break-word">
      <tr>
        <td style="padding: 20px 28px; border-radius: 10px 10px 0 0; background: #05222f; color: white; font-weight: 700; letter-spacing: 4px">
          <span aria-hidden="true"><span style="color: #5fd3a2">✓</span><span style="color: #f4c724">●</span><span style="color: #4ccfcf">○</span></span>
          TERCET
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 10px 10px; background: white">
          <h1 style="margin: 0 0 12px; font-size: 22px; line-height: 1.3">{{.Heading}}</h1>
          <p style="margin: 0 0 24px">{{.Introduction}}</p>
          {{if .Code}}
          <p style="margin: 0 0 24px; padding: 16px; border-radius: 8px; background: #eef4f6; font-size: 32px; font-weight: 700; letter-spacing: 8px; text-align: center">{{.Code}}</p>
          {{end}} {{if .ActionURL}}
          <p style="margin: 0 0 24px">
            <a href="{{.ActionURL}}" style="display: inline-block; padding: 12px 24px; border-radius: 8px; background: #08717a; color: white; font-weight: 600; text-decoration: none">{{.ActionLabel}}</a>
          </p>
          {{end}}
          <p style="margin: 0; color: #4a6675; font-size: 14px">{{.Footnote}}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
