package dropboxsync

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox"
	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/auth"
	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/files"
	"github.com/dropbox/dropbox-sdk-go-unofficial/v6/dropbox/users"
	"golang.org/x/oauth2"

	"tercet/server/internal/integration/provider"
)

var scopes = []string{"account_info.read", "files.metadata.read", "files.content.read", "files.content.write"}

// Endpoints are Dropbox's URLs. APIURL and ContentURL have no trailing slash.
type Endpoints struct {
	OAuth      oauth2.Endpoint
	APIURL     string
	ContentURL string
}

// ProductionEndpoints are those of the real service.
var ProductionEndpoints = Endpoints{
	OAuth: oauth2.Endpoint{
		AuthURL:   "https://www.dropbox.com/oauth2/authorize",
		TokenURL:  "https://api.dropboxapi.com/oauth2/token",
		AuthStyle: oauth2.AuthStyleInParams,
	},
	APIURL:     "https://api.dropboxapi.com/2",
	ContentURL: "https://content.dropboxapi.com/2",
}

// Provider implements provider.Provider. A target is a folder, whose ID survives a move or a rename.
type Provider struct {
	credentials provider.Credentials
	endpoints   Endpoints
}

// NewProvider returns a Provider for the operator's Dropbox app.
func NewProvider(credentials provider.Credentials, endpoints Endpoints) *Provider {
	return &Provider{credentials: credentials, endpoints: endpoints}
}

func (p *Provider) buildConfig(client *http.Client) dropbox.Config {
	adapted := *client
	adapted.Transport = sdkTransport{base: client.Transport}
	baseURLs := map[string]string{"api": p.endpoints.APIURL, "content": p.endpoints.ContentURL}
	return dropbox.Config{
		Client:       &adapted,
		URLGenerator: func(host, namespace, route string) string { return baseURLs[host] + "/" + namespace + "/" + route },
	}
}

func (p *Provider) newFilesClient(client *http.Client) files.ContextClient {
	return files.NewContext(p.buildConfig(client))
}

// OAuth requests a refresh token.
func (p *Provider) OAuth() provider.OAuth {
	return provider.OAuth{
		Config:            oauth2.Config{ClientID: p.credentials.ClientID, ClientSecret: p.credentials.ClientSecret, Endpoint: p.endpoints.OAuth, Scopes: scopes},
		AuthorizeOptions:  []oauth2.AuthCodeOption{oauth2.SetAuthURLParam("token_access_type", "offline")},
		UsesPKCE:          true,
		InvalidGrantCodes: []string{"invalid_grant"},
	}
}

// IdentifyAccount returns the account ID that webhooks name.
func (p *Provider) IdentifyAccount(ctx context.Context, client *http.Client, token *oauth2.Token) (provider.Account, error) {
	if err := provider.RequireScopes(token, scopes); err != nil {
		return provider.Account{}, err
	}
	account, err := users.NewContext(p.buildConfig(client)).GetCurrentAccountContext(ctx)
	if err != nil {
		return provider.Account{}, err
	}
	return provider.Account{ID: account.AccountId, Name: account.Email}, nil
}

// RevokeGrant revokes the access token and its refresh token.
func (p *Provider) RevokeGrant(ctx context.Context, client *http.Client, _ *oauth2.Token) error {
	return auth.NewContext(p.buildConfig(client)).TokenRevokeContext(ctx)
}

// ListTargets returns the subfolders of parentID, by name.
func (p *Provider) ListTargets(ctx context.Context, client *http.Client, parentID string) ([]provider.Target, error) {
	remote := p.newFilesClient(client)
	var targets []provider.Target
	for cursor, hasMore := "", true; hasMore; {
		page, err := listPage(ctx, remote, parentID, cursor)
		if err != nil {
			return nil, err
		}
		for _, entry := range page.Entries {
			if folder, isFolder := entry.(*files.FolderMetadata); isFolder {
				targets = append(targets, toTarget(folder))
			}
		}
		cursor, hasMore = page.Cursor, page.HasMore
	}
	slices.SortFunc(targets, func(first, second provider.Target) int {
		return cmp.Compare(strings.ToLower(first.Name), strings.ToLower(second.Name))
	})
	return targets, nil
}

// CreateTarget creates a subfolder of parentID.
func (p *Provider) CreateTarget(ctx context.Context, client *http.Client, parentID, name string) (provider.Target, error) {
	if strings.ContainsAny(name, `/\`) {
		return provider.Target{}, fmt.Errorf("%w: name must not contain a path separator", provider.ErrRejected)
	}
	// create_folder_v2 takes no ID in its path.
	var parent provider.Target
	if parentID != "" {
		var err error
		if parent, err = p.PrepareTarget(ctx, client, parentID); err != nil {
			return provider.Target{}, err
		}
	}
	created, err := p.newFilesClient(client).CreateFolderV2Context(ctx, files.NewCreateFolderArg(parent.Name+"/"+name))
	if err != nil {
		return provider.Target{}, err
	}
	return toTarget(created.Metadata), nil
}

// PrepareTarget verifies that targetID is a folder.
func (p *Provider) PrepareTarget(ctx context.Context, client *http.Client, targetID string) (provider.Target, error) {
	entry, err := p.newFilesClient(client).GetMetadataContext(ctx, files.NewGetMetadataArg(targetID))
	if err != nil {
		return provider.Target{}, err
	}
	folder, isFolder := entry.(*files.FolderMetadata)
	if !isFolder {
		return provider.Target{}, fmt.Errorf("%w: %s is not a folder", provider.ErrTargetMissing, targetID)
	}
	return toTarget(folder), nil
}

func toTarget(folder *files.FolderMetadata) provider.Target {
	return provider.Target{ID: folder.Id, Name: folder.PathDisplay}
}

// listPage returns the entries or changes after cursor, or the first page if cursor is empty.
func listPage(ctx context.Context, client files.ContextClient, folderID, cursor string) (*files.ListFolderResult, error) {
	if cursor == "" {
		return client.ListFolderContext(ctx, files.NewListFolderArg(folderID))
	}
	return client.ListFolderContinueContext(ctx, files.NewListFolderContinueArg(cursor))
}
