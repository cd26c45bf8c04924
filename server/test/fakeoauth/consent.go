package fakeoauth

import (
	"crypto/rand"
	_ "embed"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

// The values of the consent form's field "decision".
const (
	DecisionAllow           = "allow"
	DecisionAllowFirstScope = "allow_first_scope"
	DecisionDeny            = "deny"
)

//go:embed consent.html
var consentSource string

var consentPage = template.Must(template.New("consent").Parse(consentSource))

func (s *Server) showConsentPage(w http.ResponseWriter, request *http.Request) {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	_ = consentPage.Execute(w, map[string]any{
		"ProviderName": s.options.ProviderName,
		"Account":      s.DefaultAccount,
		"Scopes":       splitScopes(request.URL.Query().Get("scope")),
	})
}

// submitConsent takes the authorization request in the query, and "account" and "decision" in the
// form. It redirects to redirect_uri.
func (s *Server) submitConsent(w http.ResponseWriter, request *http.Request) {
	query := request.URL.Query()
	scopes := splitScopes(query.Get("scope"))
	if query.Get("client_id") != Credentials.ClientID || query.Get("response_type") != "code" || len(scopes) == 0 {
		http.Error(w, "client_id, response_type or scope is invalid", http.StatusBadRequest)
		return
	}

	result := url.Values{"state": {query.Get("state")}}
	decision := request.PostFormValue("decision")
	if decision == DecisionAllowFirstScope {
		query.Set("scope", scopes[0])
	}
	if decision == DecisionDeny {
		result.Set("error", "access_denied")
	} else {
		result.Set("code", s.createCode(request.PostFormValue("account"), query))
	}
	http.Redirect(w, request, query.Get("redirect_uri")+"?"+result.Encode(), http.StatusSeeOther)
}

func (s *Server) createCode(account string, query url.Values) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	code := rand.Text()
	s.codes[code] = authorizationCode{account: account, query: query}
	return code
}

func splitScopes(scope string) []string {
	return strings.Fields(strings.ReplaceAll(scope, ",", " "))
}
