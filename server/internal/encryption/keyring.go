// Package encryption encrypts column values with AES-256-GCM.
//
// A ciphertext is the key id, a colon, the nonce and the sealed value. The id of its row is the
// associated data, so a value copied into another row does not decrypt.
package encryption

import (
	"bytes"
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
)

const (
	keyBytes  = 32
	separator = ":"
)

var errNoKeys = errors.New("ENCRYPTION_KEYS is not set")

// Column names a bytea column of ciphertexts, so that key rotation can re-encrypt it. The table's
// uuid column `id` is the associated data. The column may be nullable.
type Column struct {
	Table string
	Name  string
}

// Keyring encrypts with its first key and decrypts with any of its keys.
type Keyring struct {
	currentID string
	ciphers   map[string]cipher.AEAD
}

// ParseKeyring reads comma-separated `id:base64` pairs. An empty string gives a keyring that fails
// when it is used, so that a command which touches no encrypted data needs no key.
func ParseKeyring(pairs string) (*Keyring, error) {
	keyring := &Keyring{ciphers: map[string]cipher.AEAD{}}
	if pairs == "" {
		return keyring, nil
	}
	for index, pair := range strings.Split(pairs, ",") {
		if err := keyring.addKey(strings.TrimSpace(pair)); err != nil {
			return nil, fmt.Errorf("ENCRYPTION_KEYS entry %d: %w", index+1, err)
		}
	}
	return keyring, nil
}

func (k *Keyring) addKey(pair string) error {
	id, encodedKey, hasSeparator := strings.Cut(pair, separator)
	if !hasSeparator || id == "" {
		return errors.New("must have the form id:base64")
	}
	if k.ciphers[id] != nil {
		return fmt.Errorf("key id %q is repeated", id)
	}
	key, err := base64.StdEncoding.DecodeString(encodedKey)
	if err != nil {
		return fmt.Errorf("decode key: %w", err)
	}
	if len(key) != keyBytes {
		return fmt.Errorf("key must have %d bytes; got %d", keyBytes, len(key))
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return err
	}
	if k.currentID == "" {
		k.currentID = id
	}
	k.ciphers[id], err = cipher.NewGCMWithRandomNonce(block)
	return err
}

// CurrentPrefix returns the bytes that start every ciphertext of the first key, and of no other key.
func (k *Keyring) CurrentPrefix() []byte {
	return []byte(k.currentID + separator)
}

// Encrypt returns the ciphertext of plaintext for the row with the given id.
func (k *Keyring) Encrypt(rowID uuid.UUID, plaintext []byte) ([]byte, error) {
	if k.currentID == "" {
		return nil, errNoKeys
	}
	return k.ciphers[k.currentID].Seal(k.CurrentPrefix(), nil, plaintext, rowID[:]), nil
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(rowID uuid.UUID, ciphertext []byte) ([]byte, error) {
	if k.currentID == "" {
		return nil, errNoKeys
	}
	id, sealed, _ := bytes.Cut(ciphertext, []byte(separator))
	key := k.ciphers[string(id)]
	if key == nil {
		return nil, fmt.Errorf("decrypt row %s: ENCRYPTION_KEYS has no key with id %.32q", rowID, id)
	}
	plaintext, err := key.Open(nil, nil, sealed, rowID[:])
	if err != nil {
		return nil, fmt.Errorf("decrypt row %s with key %q: %w", rowID, id, err)
	}
	return plaintext, nil
}
