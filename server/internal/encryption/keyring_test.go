package encryption_test

import (
	"bytes"
	"encoding/base64"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"readback/internal/encryption"
)

var (
	oldKey = "k10:" + base64.StdEncoding.EncodeToString([]byte(strings.Repeat("a", 32)))
	newKey = "k1:" + base64.StdEncoding.EncodeToString([]byte(strings.Repeat("b", 32)))
	rowID  = uuid.New()
)

func parseKeyring(t *testing.T, pairs string) *encryption.Keyring {
	keyring, err := encryption.ParseKeyring(pairs)
	require.NoError(t, err)
	return keyring
}

func encryptWithOldKey(t *testing.T) []byte {
	ciphertext, err := parseKeyring(t, oldKey).Encrypt(rowID, []byte("Evacuate"))
	require.NoError(t, err)
	return ciphertext
}

func TestSecondKeyStillDecrypts(t *testing.T) {
	plaintext, err := parseKeyring(t, newKey+", "+oldKey).Decrypt(rowID, encryptWithOldKey(t))

	require.NoError(t, err)
	require.Equal(t, "Evacuate", string(plaintext))
}

func TestCurrentPrefixMatchesOnlyFirstKey(t *testing.T) {
	ciphertext := encryptWithOldKey(t)

	require.True(t, bytes.HasPrefix(ciphertext, parseKeyring(t, oldKey+","+newKey).CurrentPrefix()))
	require.False(t, bytes.HasPrefix(ciphertext, parseKeyring(t, newKey+","+oldKey).CurrentPrefix()))
}

func TestSamePlaintextGivesDifferentCiphertexts(t *testing.T) {
	require.NotEqual(t, encryptWithOldKey(t), encryptWithOldKey(t))
}

func TestCiphertextDoesNotDecryptInAnotherRow(t *testing.T) {
	_, err := parseKeyring(t, oldKey).Decrypt(uuid.New(), encryptWithOldKey(t))

	require.ErrorContains(t, err, "authentication failed")
}

func TestMissingKeyIsNamed(t *testing.T) {
	_, err := parseKeyring(t, newKey).Decrypt(rowID, encryptWithOldKey(t))

	require.ErrorContains(t, err, `no key with id "k10"`)
}

func TestEmptyKeyringFailsWhenUsed(t *testing.T) {
	_, err := parseKeyring(t, "").Encrypt(rowID, nil)

	require.EqualError(t, err, "ENCRYPTION_KEYS is not set")
}

func TestInvalidKeyringIsRefused(t *testing.T) {
	for pairs, expectedError := range map[string]string{
		"YWJj":                "must have the form id:base64",
		"k1:YWJj":             "must have 32 bytes; got 3",
		"k1:not base64":       "decode key",
		newKey + "," + newKey: `entry 2: key id "k1" is repeated`,
	} {
		_, err := encryption.ParseKeyring(pairs)

		require.ErrorContains(t, err, expectedError)
	}
}
