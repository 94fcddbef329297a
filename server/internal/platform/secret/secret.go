// Package secret hashes and signs random tokens.
package secret

import (
	"crypto/hmac"
	"crypto/sha256"
)

// Hash returns the stored form of a high-entropy token.
func Hash(token string) []byte {
	sum := sha256.Sum256([]byte(token))
	return sum[:]
}

// Sign returns the HMAC of message. purpose separates the uses of one key.
func Sign(key, purpose, message string) []byte {
	mac := hmac.New(sha256.New, []byte(key))
	mac.Write([]byte(purpose + "\x00" + message))
	return mac.Sum(nil)
}
