// Package mail renders emails, queues them in the database and sends them over SMTP.
package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"safarsouq/server/api"
)

var (
	//go:embed templates
	templateFiles embed.FS
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html.tmpl"))
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt.tmpl"))
)

// Message is the content of an email, as plain text in the recipient's language. The parts appear
// in this order, and empty ones are omitted.
type Message struct {
	Subject      string
	Heading      string
	Introduction string
	// Code is a one-time code, shown large.
	Code string
	// Items are the rows of a list.
	Items    []string
	Button   *Button
	Footnote string
}

// Button is the link that a message leads to.
type Button struct {
	Label string
	URL   string
}

type templateData struct {
	Message
	Locale api.Locale
	IsRTL  bool
}

func renderBodies(message Message, locale api.Locale) (textBody, htmlBody string, err error) {
	data := templateData{Message: message, Locale: locale, IsRTL: locale == api.LocaleAr}
	var text, html strings.Builder
	if err := textTemplate.Execute(&text, data); err != nil {
		return "", "", fmt.Errorf("render text body: %w", err)
	}
	if err := htmlTemplate.Execute(&html, data); err != nil {
		return "", "", fmt.Errorf("render HTML body: %w", err)
	}
	return text.String(), html.String(), nil
}
