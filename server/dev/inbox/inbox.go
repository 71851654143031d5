// Package inbox is a local SMTP server that keeps what it receives, for the dev entry and the tests.
package inbox

import (
	"fmt"
	"io"
	"mime"
	"net"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	gomail "github.com/wneessen/go-mail"
)

var codePattern = regexp.MustCompile(`(?m)^\d{6}\b`)

// Email is a received message.
type Email struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
	// Code is the one-time code in Text, if there is one.
	Code string `json:"code,omitempty"`
}

// Inbox listens on a free loopback port.
type Inbox struct {
	Port int

	listener  net.Listener
	server    *smtp.Server
	onReceive func(Email)
	refusal   atomic.Pointer[smtp.SMTPError]
	mutex     sync.Mutex
	emails    []Email
}

// Start returns a running inbox that calls onReceive for each email. The caller must close it.
func Start(onReceive func(Email)) (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start SMTP inbox: %w", err)
	}
	inbox := &Inbox{Port: listener.Addr().(*net.TCPAddr).Port, listener: listener, onReceive: onReceive}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: inbox}, nil }))
	go inbox.server.Serve(listener) //nolint:errcheck // It returns when Close closes the listener.
	return inbox, nil
}

// ListEmails returns the emails for recipient, oldest first. An empty recipient matches all.
func (i *Inbox) ListEmails(recipient string) []Email {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	emails := []Email{}
	for _, email := range i.emails {
		if recipient == "" || strings.EqualFold(email.To, recipient) {
			emails = append(emails, email)
		}
	}
	return emails
}

// RefuseRecipients answers every recipient with the SMTP status code until the returned function is called.
func (i *Inbox) RefuseRecipients(code int) (acceptRecipients func()) {
	i.refusal.Store(&smtp.SMTPError{Code: code, Message: "recipient refused"})
	return func() { i.refusal.Store(nil) }
}

// Close closes the listener and the open connections.
func (i *Inbox) Close() {
	// The server closes the listener only if Serve has started, so one of these calls may fail.
	_ = i.server.Close()
	_ = i.listener.Close()
}

func (i *Inbox) storeEmail(email Email) {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	i.emails = append(i.emails, email)
	i.onReceive(email)
}

// session implements smtp.Session.
type session struct {
	inbox     *Inbox
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if refusal := s.inbox.refusal.Load(); refusal != nil {
		return refusal
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	message, err := gomail.EMLToMsgFromReader(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(strings.Join(message.GetGenHeader(gomail.HeaderSubject), " "))
	if err != nil {
		return err
	}
	bodies := map[gomail.ContentType]string{}
	for _, part := range message.GetParts() {
		content, err := part.GetContent()
		if err != nil {
			return err
		}
		bodies[part.GetContentType()] = string(content)
	}
	text, html := bodies[gomail.TypeTextPlain], bodies[gomail.TypeTextHTML]
	s.inbox.storeEmail(Email{To: s.recipient, Subject: subject, Text: text, HTML: html, Code: codePattern.FindString(text)})
	return nil
}
