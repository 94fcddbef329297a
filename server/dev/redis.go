package main

import (
	"fmt"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
)

// getRedisURL returns REDIS_URL, or starts an in-memory Redis that lives as long as the process.
func getRedisURL() (string, error) {
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		return redisURL, nil
	}
	server, err := miniredis.Run()
	if err != nil {
		return "", fmt.Errorf("start in-memory Redis: %w", err)
	}
	go func() {
		// miniredis expires keys only when its clock is advanced.
		for range time.Tick(time.Second) {
			server.FastForward(time.Second)
		}
	}()
	return "redis://" + server.Addr(), nil
}
