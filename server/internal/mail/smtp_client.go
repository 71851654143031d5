package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"

	gomail "github.com/wneessen/go-mail"

	"safarsouq/server/internal/config"
)

var errRecipientRejected = errors.New("SMTP server rejected the recipient")

var securityOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

type smtpClient struct {
	client *gomail.Client
	from   *netmail.Address
}

func newSMTPClient(settings config.SMTP) (*smtpClient, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	securityOption, ok := securityOptions[settings.Security]
	if !ok {
		return nil, fmt.Errorf("SMTP_SECURITY: expected starttls, tls or none, found %q", settings.Security)
	}
	options := []gomail.Option{securityOption, gomail.WithPort(settings.Port)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username),
			gomail.WithPassword(settings.Password),
		)
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &smtpClient{client: client, from: from}, nil
}

func (c *smtpClient) send(ctx context.Context, email queuedEmail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.FromMailAddress(c.from)
	message.ToMailAddress(&netmail.Address{Address: email.Recipient})
	message.Subject(email.Subject)
	message.SetBodyString(gomail.TypeTextPlain, email.TextBody)
	message.AddAlternativeString(gomail.TypeTextHTML, email.HTMLBody)

	err := c.client.DialAndSendWithContext(ctx, message)
	sendError, ok := errors.AsType[*gomail.SendError](err)
	switch {
	case !ok:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && !sendError.IsTemp():
		return errRecipientRejected
	default:
		// The text of a SendError includes the recipient's address, which must stay out of the logs.
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
}
