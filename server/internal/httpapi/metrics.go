package httpapi

import (
	"time"

	"github.com/gin-gonic/gin"
)

func (s *Server) measureRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	s.Platform.Metrics.ObserveRequest(c.Request.Method, c.FullPath(), c.Writer.Status(), time.Since(start))
}
