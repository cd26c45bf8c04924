package httpapi

import (
	_ "embed"
	"net/http"

	"github.com/gin-gonic/gin"
)

//go:embed invitation.html
var invitationPage []byte

// serveInvitationPage serves the target of the invitation mail's button. Mail clients remove links
// to an app's own URL scheme, so this page holds that link.
func serveInvitationPage(c *gin.Context) {
	c.Header("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
	c.Data(http.StatusOK, "text/html; charset=utf-8", invitationPage)
}
