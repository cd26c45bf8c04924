package integration

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/json"
	"fmt"
	"time"

	"golang.org/x/oauth2"

	"tercet/server/internal/integration/provider"
)

func newCipher(key []byte) (cipher.AEAD, error) {
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create token cipher: %w", err)
	}
	return cipher.NewGCMWithRandomNonce(block)
}

// encryptToken binds the ciphertext to its account, so that it is useless in another row.
func (s *Service) encryptToken(owner account, token *oauth2.Token) ([]byte, error) {
	stored := oauth2.Token{AccessToken: token.AccessToken, RefreshToken: token.RefreshToken}
	if token.ExpiresIn > 0 {
		stored.Expiry = s.platform.Clock.Now().Add(time.Duration(token.ExpiresIn) * time.Second)
	}
	plaintext, err := json.Marshal(stored)
	if err != nil {
		return nil, fmt.Errorf("encode token: %w", err)
	}
	return s.cipher.Seal(nil, nil, plaintext, owner.getAssociatedData()), nil
}

// decryptToken reports a revoked grant after SECRET_KEY has changed, since reconnecting repairs that.
func (s *Service) decryptToken(owner account) (*oauth2.Token, error) {
	plaintext, err := s.cipher.Open(nil, nil, owner.EncryptedToken, owner.getAssociatedData())
	if err != nil {
		return nil, fmt.Errorf("%w: token of account %s does not decrypt under SECRET_KEY", provider.ErrGrantRevoked, owner.ID)
	}
	var token oauth2.Token
	return &token, json.Unmarshal(plaintext, &token)
}
