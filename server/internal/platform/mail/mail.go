// Package mail defines the Mailer adapter and its SMTP implementation.
package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const sendTimeout = 15 * time.Second

// Message is a plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends mail.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTP is the production Mailer. It requires STARTTLS, or implicit TLS on port 465.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// Validate reports a sender that would fail every message. It does not connect.
func (s SMTP) Validate() error {
	if err := gomail.NewMsg().From(s.From); err != nil {
		return fmt.Errorf("MAIL_FROM %q is not an email address", s.From)
	}
	return nil
}

// Send delivers message over a new connection.
func (s SMTP) Send(ctx context.Context, message Message) error {
	mail := gomail.NewMsg()
	if err := mail.From(s.From); err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	if err := mail.To(message.To); err != nil {
		return fmt.Errorf("parse recipient: %w", err)
	}
	mail.Subject(message.Subject)
	mail.SetBodyString(gomail.TypeTextPlain, message.Body)

	options := []gomail.Option{gomail.WithPort(s.Port), gomail.WithTimeout(sendTimeout)}
	if s.Port == gomail.DefaultPortSSL {
		options = append(options, gomail.WithSSL())
	}
	if s.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(s.Username), gomail.WithPassword(s.Password))
	}
	client, err := gomail.NewClient(s.Host, options...)
	if err != nil {
		return fmt.Errorf("configure SMTP client for %s: %w", s.Host, err)
	}
	if err := client.DialAndSendWithContext(ctx, mail); err != nil {
		return fmt.Errorf("send mail through %s: %w", s.Host, err)
	}
	return nil
}
