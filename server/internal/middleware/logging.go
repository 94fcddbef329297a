package middleware

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// LogRequests assigns a request id and logs the route pattern, never the URL, headers or body.
func LogRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		requestID := uuid.NewString()
		c.Header("X-Request-Id", requestID)
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		if lastError := c.Errors.Last(); lastError != nil && c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// RecoverPanics turns a panic into a logged 500.
func RecoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, value any) {
		// The panic has run EnforceContract's deferred cancel, which WriteProblem would attribute to the client.
		abortWithProblem(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
	})
}
