package provider

import (
	"fmt"
	"slices"
	"strings"

	"golang.org/x/oauth2"
)

// RequireScopes returns ErrScopeMissing unless the token response lists every one of scopes,
// separated by spaces or commas.
func RequireScopes(token *oauth2.Token, scopes []string) error {
	grantedList, _ := token.Extra("scope").(string)
	granted := strings.Fields(strings.ReplaceAll(grantedList, ",", " "))
	for _, scope := range scopes {
		if !slices.Contains(granted, scope) {
			return fmt.Errorf("%w: %s", ErrScopeMissing, scope)
		}
	}
	return nil
}
