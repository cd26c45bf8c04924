package fakeoauth

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"time"

	"golang.org/x/oauth2"
)

func (s *Server) issueToken(w http.ResponseWriter, request *http.Request) {
	response, errorCode := s.processTokenRequest(request)
	switch {
	case errorCode == "":
		WriteJSON(w, http.StatusOK, response)
	case s.options.WriteTokenError != nil:
		s.options.WriteTokenError(w, errorCode)
	default:
		WriteJSON(w, http.StatusBadRequest, map[string]string{"error": errorCode})
	}
}

func (s *Server) processTokenRequest(request *http.Request) (response map[string]any, errorCode string) {
	clientID, clientSecret, usesBasicAuth := request.BasicAuth()
	if !usesBasicAuth {
		clientID, clientSecret = request.PostFormValue("client_id"), request.PostFormValue("client_secret")
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	switch {
	case s.forcedErrorCode != "":
		return nil, s.forcedErrorCode
	case clientID != Credentials.ClientID || clientSecret != Credentials.ClientSecret:
		return nil, "invalid_client"
	case request.PostFormValue("grant_type") == "refresh_token":
		return s.refreshToken(request.PostFormValue("refresh_token"))
	default:
		return s.exchangeCode(request)
	}
}

func (s *Server) exchangeCode(request *http.Request) (response map[string]any, errorCode string) {
	code, exists := s.codes[request.PostFormValue("code")]
	delete(s.codes, request.PostFormValue("code"))
	if !exists || code.query.Get("redirect_uri") != request.PostFormValue("redirect_uri") {
		return nil, "invalid_grant"
	}
	challenge := oauth2.S256ChallengeFromVerifier(request.PostFormValue("code_verifier"))
	if s.options.RequiresPKCE && code.query.Get("code_challenge") != challenge {
		return nil, "invalid_grant"
	}
	response = s.createTokens(code.account, s.options.GrantsRefreshToken(code.query))
	response["scope"] = code.query.Get("scope")
	return response, ""
}

func (s *Server) refreshToken(refreshToken string) (response map[string]any, errorCode string) {
	account, exists := s.refreshTokens[refreshToken]
	if !exists {
		return nil, "invalid_grant"
	}
	if s.options.HasSingleUseRefreshToken {
		delete(s.refreshTokens, refreshToken)
	}
	s.refreshCount++
	return s.createTokens(account, s.options.RotatesRefreshToken), ""
}

func (s *Server) createTokens(account string, includesRefreshToken bool) map[string]any {
	value, token := "access-"+rand.Text(), accessToken{account: account}
	response := map[string]any{"access_token": value, "token_type": "Bearer"}
	if lifetime := s.options.AccessTokenLifetime; lifetime > 0 {
		token.expiresAt = s.options.Now().Add(lifetime)
		response["expires_in"] = int(lifetime / time.Second)
	}
	s.accessTokens[value] = token

	if includesRefreshToken {
		refreshToken := "refresh-" + rand.Text()
		s.refreshTokens[refreshToken] = account
		response["refresh_token"] = refreshToken
	}
	if s.options.ExtendTokenResponse != nil {
		s.options.ExtendTokenResponse(account, response)
	}
	return response
}

// WriteJSON writes a JSON response.
func WriteJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	_ = json.NewEncoder(w).Encode(body)
}
