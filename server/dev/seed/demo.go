package seed

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"time"

	"github.com/google/uuid"

	"madang/server/internal/auth"
	"madang/server/internal/backend"
)

// Demo gives seed steps and the control page access to the first demo complex.
type Demo struct {
	backend.Services
	handler   http.Handler
	Location  *time.Location
	Now       time.Time
	Today     time.Time
	ComplexID uuid.UUID
	// Accounts is keyed by the local part of the email: "resident", "manager", "neighbour1" and so on.
	Accounts map[string]Account
}

// Account is a demo user. HouseholdID and UnitID are zero for staff.
type Account struct {
	UserID      uuid.UUID
	HouseholdID uuid.UUID
	UnitID      uuid.UUID
}

// CallAPI sends a JSON request as login, and decodes the response into result unless that is nil.
func (d *Demo) CallAPI(ctx context.Context, login, method, path string, body, result any) error {
	var content []byte
	if body != nil {
		var err error
		if content, err = json.Marshal(body); err != nil {
			return err
		}
	}
	request := httptest.NewRequestWithContext(ctx, method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", "application/json")
	return d.SendRequestAs(login, request, result)
}

// SendRequestAs sends request in a login session that ends with the request.
func (d *Demo) SendRequestAs(login string, request *http.Request, result any) error {
	ctx, userID, sessionID := request.Context(), d.Accounts[login].UserID, uuid.New()
	err := d.executeSQL(ctx, `INSERT INTO login_sessions VALUES ($1, $2, 'seed', $3, $3)`, sessionID, userID, d.Now)
	if err != nil {
		return err
	}
	token, err := auth.SignAccessToken(d.Config.TokenSecret, d.Clock.Now(), userID, sessionID)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+token)
	if err := d.SendRequest(request, result); err != nil {
		return err
	}
	return d.executeSQL(ctx, `DELETE FROM login_sessions WHERE id = $1`, sessionID)
}

// SendRequest serves request in process, and fails on a status other than 2xx.
func (d *Demo) SendRequest(request *http.Request, result any) error {
	response := httptest.NewRecorder()
	d.handler.ServeHTTP(response, request)
	if response.Code >= http.StatusMultipleChoices {
		return fmt.Errorf("%s %s returned %d: %s", request.Method, request.URL, response.Code, response.Body)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(response.Body.Bytes(), result)
}

func (d *Demo) executeSQL(ctx context.Context, statement string, arguments ...any) error {
	if _, err := d.Pool.Exec(ctx, statement, arguments...); err != nil {
		return fmt.Errorf("execute %.60q: %w", statement, err)
	}
	return nil
}
