package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// SMTPConfig describes the mail server. The tags name environment variables, without their SMTP_ prefix.
type SMTPConfig struct {
	Host     string `env:"HOST,required,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,required,notEmpty"`
}

// SMTPMailer is the production Mailer. It opens one connection per message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer checks config without connecting to the mail server.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	if _, err := netmail.ParseAddress(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM must be an email address, got %q", config.From)
	}
	if (config.Username == "") != (config.Password == "") {
		return nil, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}

	options := []gomail.Option{gomail.WithPort(config.Port)}
	authenticationType := gomail.SMTPAuthAutoDiscover
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without TLS, go-mail's PLAIN sends the password to localhost only.
		authenticationType = gomail.SMTPAuthPlain
	default:
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", config.Security)
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(authenticationType),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}

	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("use SMTP_HOST %q and SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &SMTPMailer{client: client, from: config.From}, nil
}

// Send delivers message. The error omits the recipient, because job errors are logged and outlive the account.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	if err := m.deliverMessage(ctx, message); err != nil {
		return fmt.Errorf("send mail: %s", strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func (m *SMTPMailer) deliverMessage(ctx context.Context, message Message) error {
	smtpMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(smtpMessage.From(m.from), smtpMessage.To(message.To)); err != nil {
		return err
	}
	smtpMessage.Subject(message.Subject)
	smtpMessage.SetBodyString(gomail.TypeTextPlain, message.Text)
	return m.client.DialAndSendWithContext(ctx, smtpMessage)
}
