// Package smtpsink is an SMTP server for development and tests. It delivers nothing.
package smtpsink

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"

	"github.com/emersion/go-smtp"
)

// Mail is a received message with its subject and body decoded.
type Mail struct {
	To      string
	Subject string
	Body    string
	Header  mail.Header
}

// Sink accepts plain SMTP on a free loopback port.
type Sink struct {
	Host   string
	Port   int
	server *smtp.Server
}

// Start passes each message to receive, possibly concurrently. An error from receive refuses the message.
func Start(receive func(mail Mail) error) (*Sink, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{receive: receive}, nil
	}))
	go func() {
		if err := server.Serve(listener); err != nil {
			server.ErrorLog.Println(err)
		}
	}()
	address := listener.Addr().(*net.TCPAddr)
	return &Sink{Host: address.IP.String(), Port: address.Port, server: server}, nil
}

// Close stops the server.
func (s *Sink) Close() error {
	return s.server.Close()
}

type session struct {
	receive   func(mail Mail) error
	recipient string
}

func (s *session) Reset()                               { s.recipient = "" }
func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(data io.Reader) error {
	message, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	return s.receive(Mail{To: s.recipient, Subject: subject, Body: string(body), Header: message.Header})
}
