package auth

import (
	"crypto/sha256"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const (
	accessTokenLifetime = 15 * time.Minute
	// maxVerifiedTokenCount bounds the cache at about 4 MB.
	maxVerifiedTokenCount = 20_000
)

type accessClaims struct {
	loginSessionID uuid.UUID
	expiresAt      time.Time
}

// SignAccessToken returns a JWT that names the user and the login session. It holds no role.
func SignAccessToken(tokenSecret string, now time.Time, userID, sessionID uuid.UUID) (string, error) {
	claims := jwt.RegisteredClaims{
		Subject: userID.String(), ID: sessionID.String(), ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
	}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(tokenSecret))
}

// verifyAccessToken returns the login session that token names. An app repeats one token until it expires,
// so the result of parsing is cached. The caller still has to check that the login session exists.
func (h Handler) verifyAccessToken(token string) (uuid.UUID, error) {
	tokenHash := sha256.Sum256([]byte(token))
	if claims, ok := h.verifiedTokens.Get(tokenHash); ok && h.Clock.Now().Before(claims.expiresAt) {
		return claims.loginSessionID, nil
	}
	claims, err := h.parseAccessToken(token)
	if err != nil {
		return uuid.Nil, errInvalidToken
	}
	h.verifiedTokens.Add(tokenHash, claims)
	return claims.loginSessionID, nil
}

func (h Handler) parseAccessToken(token string) (accessClaims, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(h.Config.TokenSecret), nil }
	_, err := jwt.ParseWithClaims(token, &claims, getKey,
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(), jwt.WithTimeFunc(h.Clock.Now))
	if err != nil {
		return accessClaims{}, err
	}
	sessionID, err := uuid.Parse(claims.ID)
	return accessClaims{loginSessionID: sessionID, expiresAt: claims.ExpiresAt.Time}, err
}
