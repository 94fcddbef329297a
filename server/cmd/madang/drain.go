package main

import (
	"context"
	"net/http"
	"time"
)

// reportShutdown fails /readyz once ctx has ended, which makes a proxy stop sending requests to this replica.
func reportShutdown(ctx context.Context, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path == "/readyz" && ctx.Err() != nil {
			http.Error(writer, "the replica is shutting down", http.StatusServiceUnavailable)
			return
		}
		next.ServeHTTP(writer, request)
	})
}

// delayCancellation returns a context that ends delay after ctx.
func delayCancellation(ctx context.Context, delay time.Duration) context.Context {
	delayedCtx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	context.AfterFunc(ctx, func() { time.AfterFunc(delay, cancel) })
	return delayedCtx
}
