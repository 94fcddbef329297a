//go:build integration

package integration

import (
	"crypto/tls"
	"encoding/pem"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	"net/mail"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	mailer "madang/server/internal/platform/mail"
	"madang/server/internal/testutil"
	"madang/server/internal/testutil/cluster"
)

const smtpUsername, smtpPassword = "madang", "smtp-password"

type receivedMail struct{ recipient, body string }

// smtpSession accepts mail only after authentication, which go-smtp offers only over TLS.
type smtpSession struct {
	isAuthenticated bool
	recipient       string
	lastMail        *atomic.Pointer[receivedMail]
}

func (*smtpSession) Reset()                   {}
func (*smtpSession) Logout() error            { return nil }
func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == smtpUsername && password == smtpPassword; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.lastMail.Store(&receivedMail{recipient: s.recipient, body: string(body)})
	return err
}

// startSMTPServer offers STARTTLS unless tlsConfig is nil.
func startSMTPServer(t *testing.T, tlsConfig *tls.Config) (*net.TCPAddr, *atomic.Pointer[receivedMail]) {
	lastMail := &atomic.Pointer[receivedMail]{}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &smtpSession{lastMail: lastMail}, nil }))
	server.TLSConfig = tlsConfig
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }() // It returns when the listener closes.
	t.Cleanup(func() { _ = listener.Close() })
	return listener.Addr().(*net.TCPAddr), lastMail
}

// createCertificate returns httptest's certificate for 127.0.0.1, and a file with which a replica can trust it.
func createCertificate(t *testing.T) (tlsConfig *tls.Config, certificatePath string) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	certificatePath = filepath.Join(t.TempDir(), "certificate.pem")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: server.Certificate().Raw}), 0o600))
	return &tls.Config{Certificates: server.TLS.Certificates}, certificatePath
}

func TestResetCodeArrivesOverAuthenticatedSTARTTLS(t *testing.T) {
	t.Parallel()
	tlsConfig, certificatePath := createCertificate(t)
	address, lastMail := startSMTPServer(t, tlsConfig)
	running := cluster.New(t, testutil.NewServer(t), "SSL_CERT_FILE="+certificatePath,
		"SMTP_PORT="+strconv.Itoa(address.Port), "SMTP_USERNAME="+smtpUsername, "SMTP_PASSWORD="+smtpPassword)
	user := running.StartReplica().Connect(running.NewUser())

	user.Post("/auth/password-reset", map[string]string{"email": user.Email}).RequireSuccess()

	testutil.WaitUntil(t, "the mail has arrived", func() bool { return lastMail.Load() != nil })
	assert.Equal(t, user.Email, lastMail.Load().recipient)
	code := regexp.MustCompile(`코드는 (\d{8})`).FindStringSubmatch(lastMail.Load().body)[1]
	user.Put("/auth/password-reset", map[string]string{"email": user.Email, "code": code, "newPassword": "another-password-7"}).RequireSuccess()
}

func TestSMTPRefusesAConnectionThatIsNotProtected(t *testing.T) {
	t.Parallel()
	untrustedConfig, _ := createCertificate(t)
	for expectedError, tlsConfig := range map[string]*tls.Config{"STARTTLS": nil, "certificate": untrustedConfig} {
		address, _ := startSMTPServer(t, tlsConfig)
		client := mailer.SMTP{Host: "127.0.0.1", Port: address.Port, Username: smtpUsername, Password: smtpPassword, From: "madang@example.test"}

		err := client.Send(t.Context(), mailer.Message{To: "user@example.test", Subject: "제목", Body: "내용"})

		assert.ErrorContains(t, err, expectedError)
	}
}
