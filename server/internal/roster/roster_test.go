package roster_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"readback/api"
	"readback/internal/directory"
	"readback/internal/roster"
)

const (
	headerLine = "email,name,role,unit,teams\n"
	userLine   = "zoe@example.org,Zoë Marín,commander,Engine 7,North|Rescue\n"
)

var expectedUsers = []directory.UserInput{{
	Email:       "zoe@example.org",
	DisplayName: new("Zoë Marín"),
	Role:        new(api.RoleCommander),
	Unit:        new("Engine 7"),
	TeamNames:   []string{"North", "Rescue"},
}}

func encodeText(t *testing.T, textEncoding encoding.Encoding, text string) string {
	t.Helper()
	encoded, err := textEncoding.NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func parseText(t *testing.T, text string) roster.Roster {
	t.Helper()
	parsed, err := roster.Parse([]byte(text), unicode.UTF8)
	require.NoError(t, err)
	return parsed
}

func TestParseAcceptsSpreadsheetForms(t *testing.T) {
	plain := headerLine + userLine
	forms := map[string]string{
		"commas":                   plain,
		"semicolons":               strings.ReplaceAll(plain, ",", ";"),
		"tabs":                     strings.ReplaceAll(plain, ",", "\t"),
		"byte order mark":          "\uFEFF" + plain,
		"UTF-16":                   encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.UseBOM), plain),
		"CRLF":                     strings.ReplaceAll(plain, "\n", "\r\n"),
		"CR":                       strings.ReplaceAll(plain, "\n", "\r"),
		"no final line break":      strings.TrimSpace(plain),
		"title above the header":   "\"Station 7, \"\"B\"\" shift\",,,,\nPrinted 3\" wide\n\n" + plain,
		"delimiter declaration":    "sep=;\n" + strings.ReplaceAll(plain, ",", ";"),
		"empty rows":               headerLine + "\n,,,,\n" + userLine + " , ,\n\n",
		"repeated header":          plain + headerLine,
		"identical row twice":      plain + userLine,
		"header spelling":          " E-Mail ,Full Name,ROLE,Unit:,Team(s)\n" + userLine,
		"column order":             "teams,unit,role,name,email\nNorth|Rescue,Engine 7,commander,Zoë Marín,zoe@example.org",
		"extra columns":            ",\"Badge\nnumber\",email,name,role,unit,teams\n1,\"4\n4\"," + userLine,
		"empty tab-separated cell": "email\tphone\tname\trole\tunit\tteams\nzoe@example.org\t\tZoë Marín\tcommander\tEngine 7\tNorth, Rescue",
		"padding and letter case":  headerLine + " Zoe@Example.org , Zoë\u00a0 Marín ,Commander, Engine 7, \"North, Rescue;\"",
		"decomposed accents":       strings.ReplaceAll(plain, "ë", "e\u0308"),
		"teams on separate lines":  strings.ReplaceAll(plain, "North|Rescue", "\"North\nRescue\""),
	}
	for name, text := range forms {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, expectedUsers, parseText(t, text).Users)
		})
	}
}

func TestParseDecodesNamedEncoding(t *testing.T) {
	content := encodeText(t, charmap.Windows1252, headerLine+userLine)

	parsed, err := roster.Parse([]byte(content), charmap.Windows1252)

	require.NoError(t, err)
	assert.Equal(t, expectedUsers, parsed.Users)
}

func TestParseKeepsQuotesInsideUnquotedCell(t *testing.T) {
	parsed := parseText(t, "email\tname\nbob@example.org\tRobert \"Bob\" Hale\n")

	assert.Equal(t, `Robert "Bob" Hale`, *parsed.Users[0].DisplayName)
}

func TestParseLeavesAbsentColumnsUnset(t *testing.T) {
	parsed := parseText(t, "email,name\nbob@example.org,Bob\n")

	assert.Equal(t, []directory.UserInput{{Email: "bob@example.org", DisplayName: new("Bob")}}, parsed.Users)
}

func TestParseClearsUnitAndTeamsButNotRoleForEmptyCells(t *testing.T) {
	parsed := parseText(t, headerLine+"bob@example.org,Bob\n")

	expected := directory.UserInput{Email: "bob@example.org", DisplayName: new("Bob"), Unit: new(""), TeamNames: []string{}}
	assert.Equal(t, []directory.UserInput{expected}, parsed.Users)
}

func TestParseListsIgnoredColumns(t *testing.T) {
	parsed := parseText(t, "email,name,Squad,\nbob@example.org,Bob,North,\n")

	assert.Equal(t, []string{"Squad"}, parsed.IgnoredColumns)
}

func TestParseRefusesInvalidRoster(t *testing.T) {
	plain := headerLine + userLine
	tests := []struct{ name, text, expectedError string }{
		{"empty file", "", "no header"},
		{"missing name column", "email,role\nbob@example.org,admin", `must name the columns "email" and "name"`},
		{"header only", headerLine, "no users"},
		{"repeated column", "\n\nemail,name,E-mail\n", "line 3, column 3 (email): column 1 is already the email column"},
		{"invalid address below a title", "Roster\n\n" + plain + "bob,Bob", "line 5, column 1 (email): email must be one address"},
		{"two addresses", headerLine + "a@example.org b@example.org,Bob", "line 2, column 1 (email)"},
		{"invisible character in an address", headerLine + "bob\u200b@example.org,Bob", `got "bob\u200b@example.org"`},
		{"empty name", headerLine + "bob@example.org,", "line 2, column 2 (name): name must not be empty"},
		{"long name", headerLine + "bob@example.org," + strings.Repeat("é", 101), "at most 100 characters; got 101"},
		{"control character", headerLine + "bob@example.org,Bob\x1b[2J", "line 2, column 2 (name)"},
		{"unknown role", headerLine + "bob@example.org,Bob,chief", `line 2, column 3 (role): role must be responder, commander or admin; got "chief"`},
		{"failed formula", headerLine + "bob@example.org,Bob,,,#N/A", "line 2, column 5 (teams): #N/A is a formula's error"},
		{"conflicting rows", plain + "ZOE@example.org,Zoe", "line 3, column 1 (email): zoe@example.org is also on line 2"},
		{"unquoted delimiter", headerLine + "bob@example.org,Bob,,,North,Rescue", `line 2, column 6: "Rescue" is beyond the header's 5 columns`},
		{"unterminated quote", headerLine + "bob@example.org,\"Bob\n" + userLine, "line 2, column 2 (name): a cell that starts with"},
		{"Windows-1252", encodeText(t, charmap.Windows1252, plain), `line 2, column 2 (name): the text cannot be decoded; save the sheet as "CSV UTF-8"`},
		{"invalid bytes after a byte order mark", "\uFEFF" + headerLine + "bob@example.org,B\xf6b", "line 2, column 2 (name): the text cannot be decoded"},
		{"UTF-16 without a byte order mark", encodeText(t, unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM), plain), "cannot be decoded"},
		{"workbook", "PK\x03\x04\x14\x00\xff\xfe", `save the sheet as "CSV UTF-8"`},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := roster.Parse([]byte(test.text), unicode.UTF8)

			assert.ErrorContains(t, err, test.expectedError)
		})
	}
}

func TestParseReportsEveryInvalidCell(t *testing.T) {
	_, err := roster.Parse([]byte(headerLine+strings.Repeat("bob,,chief\n", 20)), unicode.UTF8)

	var cellErrors roster.CellErrors
	require.ErrorAs(t, err, &cellErrors)
	assert.Len(t, cellErrors, 60)
	assert.ErrorContains(t, err, "and 10 more errors")
}
