// Package sharepage serves the web page behind a quick note's share link.
package sharepage

import (
	"cmp"
	_ "embed"
	"html/template"
	"log/slog"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"

	"tercet/server/internal/api"
	"tercet/server/internal/apperror"
	"tercet/server/internal/quicknote"
)

//go:embed page.html
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// The URL is the secret, so it must reach no other site, search index or shared cache.
var pageHeaders = map[string]string{
	"Content-Security-Policy": "default-src 'none'; script-src 'self'; style-src 'self'; font-src data:; " +
		"img-src 'self'; connect-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
	"Referrer-Policy": "no-referrer",
	"X-Robots-Tag":    "noindex, nofollow",
	"Cache-Control":   "no-store",
}

// page is the template's data. It shows Note, or else Message.
type page struct {
	Title       string
	Message     string
	Note        *api.SharedNote
	ContentHTML template.HTML
	ScriptPath  string
	StylesPath  string
	IconPath    string
}

var (
	notFoundPage = page{
		Title:   "This note isn’t available",
		Message: "The link may be incomplete, or it may have been reset or turned off. Ask the person who shared it for a new one.",
	}
	errorPage = page{
		Title:   "Something went wrong",
		Message: "We couldn’t load this note. Reload the page in a moment.",
	}
)

// RegisterRoutes adds /n/{shareToken} and the files that it loads.
func RegisterRoutes(router gin.IRouter, notes *quicknote.Service, logger *slog.Logger) {
	for _, file := range []asset{script, styles, icon} {
		router.GET(file.path, file.serve)
	}
	router.Match([]string{http.MethodGet, http.MethodHead}, "/n/*shareToken", func(c *gin.Context) {
		note, err := notes.GetShared(c.Request.Context(), strings.TrimPrefix(c.Param("shareToken"), "/"))
		switch {
		case apperror.HasStatus(err, http.StatusNotFound):
			renderPage(c, http.StatusNotFound, notFoundPage)
		case err != nil:
			logger.ErrorContext(c.Request.Context(), "load shared note", "error", err)
			renderPage(c, http.StatusServiceUnavailable, errorPage)
		default:
			renderPage(c, http.StatusOK, page{
				Title: cmp.Or(note.Title, "Untitled note"),
				Note:  &note,
				// Package quicknote sanitizes content before it is stored.
				ContentHTML: template.HTML(note.ContentHTML),
			})
		}
	})
}

func renderPage(c *gin.Context, status int, data page) {
	for name, value := range pageHeaders {
		c.Header(name, value)
	}
	data.ScriptPath, data.StylesPath, data.IconPath = script.path, styles.path, icon.path
	c.Render(status, render.HTML{Template: pageTemplate, Data: data})
}
