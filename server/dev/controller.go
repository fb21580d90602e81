package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"regexp"
	"sync"
	"sync/atomic"
	"time"

	"readback/internal/clock"
	"readback/internal/smtpsink"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// controller holds the captured mail and the clock, and exposes both on a loopback address.
type controller struct {
	clockOffset atomic.Int64
	mutex       sync.Mutex
	mails       []smtpsink.Mail
}

// Now implements clock.Clock.
func (c *controller) Now() time.Time {
	return clock.Normalize(time.Now().Add(time.Duration(c.clockOffset.Load())))
}

func (c *controller) receiveMail(mail smtpsink.Mail) error {
	if code := codePattern.FindString(mail.Body); code != "" {
		fmt.Fprintf(os.Stderr, "Sign-in code for %s: %s\n", mail.To, code)
	} else {
		fmt.Fprintf(os.Stderr, "Mail for %s: %s\n", mail.To, mail.Subject)
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.mails = append(c.mails, mail)
	return nil
}

func (c *controller) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.HandleFunc("GET /mail", c.listMail)
	mux.HandleFunc("POST /clock", c.advanceClock)
	return mux
}

func (c *controller) listMail(writer http.ResponseWriter, request *http.Request) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	items := []map[string]string{}
	for _, mail := range c.mails {
		if mail.To == request.FormValue("to") {
			items = append(items, map[string]string{"subject": mail.Subject, "text": mail.Body})
		}
	}
	_ = json.NewEncoder(writer).Encode(items)
}

func (c *controller) advanceClock(writer http.ResponseWriter, request *http.Request) {
	duration, err := time.ParseDuration(request.FormValue("advance"))
	if err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	c.clockOffset.Add(int64(duration))
}
