package mail

import (
	"context"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"readback/internal/config"
)

const smtpTimeout = 10 * time.Second

func sendOverSMTP(ctx context.Context, settings config.SMTP, message Message) error {
	mail := gomail.NewMsg()
	if err := mail.From(settings.From); err != nil {
		return fmt.Errorf("SMTP_FROM: %w", err)
	}
	if err := mail.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	mail.Subject(message.Subject)
	mail.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(settings.Host, buildClientOptions(settings)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	return client.DialAndSendWithContext(ctx, mail)
}

func buildClientOptions(settings config.SMTP) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.TLSMode {
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	return options
}
