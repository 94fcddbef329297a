package main

import (
	"fmt"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"

	"madang/server/internal/app"
)

// openRedis connects to REDIS_URL, or to an in-memory Redis that lives as long as the process.
func openRedis() (*redis.Client, error) {
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return app.OpenRedis(redisURL)
	}
	server, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start in-memory Redis: %w", err)
	}
	go func() {
		// miniredis expires keys only when its clock is advanced.
		for range time.Tick(time.Second) {
			server.FastForward(time.Second)
		}
	}()
	return app.OpenRedis("redis://" + server.Addr())
}
