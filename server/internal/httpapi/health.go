package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const readinessTimeout = 2 * time.Second

func reportLiveness(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"status": "ok"})
}

// reportReadiness checks PostgreSQL alone, since every request can be served without Redis.
func (s *Server) reportReadiness(c *gin.Context) {
	ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
	defer cancel()
	if err := s.Platform.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		WriteError(c, fmt.Errorf("check PostgreSQL: %w", err))
		return
	}
	reportLiveness(c)
}
