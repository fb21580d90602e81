// Package directory manages agencies, users and teams.
package directory

import (
	"errors"
	"fmt"
	"net/mail"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"readback/api"
)

const (
	maxNameLength  = 100
	maxEmailLength = 254

	// teamSeparators are the characters between team names in a roster cell.
	teamSeparators = "|;,"
)

var agencyCodePattern = regexp.MustCompile(`^[A-Z0-9][A-Z0-9_-]{0,63}$`)

// ParseAgencyCode returns text as the uppercase code that users enter at sign-in.
func ParseAgencyCode(text string) (string, error) {
	code := strings.ToUpper(strings.TrimSpace(text))
	if !agencyCodePattern.MatchString(code) {
		return "", fmt.Errorf("agency code must be 1 to 64 letters, digits, hyphens or underscores; got %q", text)
	}
	return code, nil
}

// ParseEmail returns text as a trimmed, lowercase address.
func ParseEmail(text string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(text))
	if len(email) > maxEmailLength {
		return "", fmt.Errorf("email must be at most %d bytes; got %d", maxEmailLength, len(email))
	}
	address, err := mail.ParseAddress(email)
	hasInvisibleCharacter := strings.ContainsFunc(email, func(r rune) bool { return !unicode.IsPrint(r) })
	if err != nil || address.Address != email || hasInvisibleCharacter {
		return "", fmt.Errorf("email must be one address such as name@example.org; got %q", text)
	}
	return email, nil
}

// ParseRole accepts a role in any letter case.
func ParseRole(text string) (api.Role, error) {
	role := api.Role(strings.ToLower(strings.TrimSpace(text)))
	if !role.Valid() {
		return "", fmt.Errorf("role must be responder, commander or admin; got %q", text)
	}
	return role, nil
}

// ParseName normalizes the name of a person or an agency.
func ParseName(text string) (string, error) {
	name, err := parseLabel("name", text)
	if err == nil && name == "" {
		return "", errors.New("name must not be empty")
	}
	return name, err
}

// ParseUnit normalizes a unit name, which may be empty.
func ParseUnit(text string) (string, error) {
	return parseLabel("unit", text)
}

// ParseTeamName normalizes a team name. It refuses teamSeparators, so that a roster can name every team.
func ParseTeamName(text string) (string, error) {
	name, err := parseLabel("team name", text)
	if err == nil && (name == "" || strings.ContainsAny(name, teamSeparators)) {
		return "", fmt.Errorf("team name must not be empty or contain any of %q; got %q", teamSeparators, text)
	}
	return name, err
}

// ParseTeamNames splits a list of team names. Blank text gives an empty slice, never nil.
func ParseTeamNames(text string) ([]string, error) {
	names := []string{}
	for part := range strings.FieldsFuncSeq(text, func(r rune) bool { return strings.ContainsRune(teamSeparators+"\n", r) }) {
		if strings.TrimSpace(part) == "" {
			continue
		}
		name, err := ParseTeamName(part)
		if err != nil {
			return nil, err
		}
		names = append(names, name)
	}
	return names, nil
}

// parseLabel returns text on one line in Unicode NFC, so that labels that look equal compare equal.
func parseLabel(fieldName, text string) (string, error) {
	label := norm.NFC.String(strings.Join(strings.Fields(text), " "))
	if !utf8.ValidString(text) || strings.ContainsFunc(label, unicode.IsControl) {
		return "", fmt.Errorf("%s must be UTF-8 text without control characters; got %q", fieldName, text)
	}
	if length := utf8.RuneCountInString(label); length > maxNameLength {
		return "", fmt.Errorf("%s must be at most %d characters; got %d", fieldName, maxNameLength, length)
	}
	return label, nil
}

// UserInput holds parsed values for the user with the address Email. A nil field keeps the stored
// value; a new user then is a responder without a unit or team.
type UserInput struct {
	Email       string
	DisplayName *string
	Role        *api.Role
	Unit        *string
	// TeamNames replaces the user's teams unless it is nil.
	TeamNames []string
}
