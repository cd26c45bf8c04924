package invitation

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"tercet/server/internal/access"
	"tercet/server/internal/apperror"
	"tercet/server/internal/mail"
	"tercet/server/internal/ratelimit"
)

const (
	// MailJobKind is the job that SendMail handles.
	MailJobKind = "invitation.mail"
	// PagePath is the page that the mail links to.
	PagePath = "/invitation"
)

var (
	senderLimit    = ratelimit.Limit{Name: "invitations_per_sender", MaxCount: 300, Window: time.Hour}
	recipientLimit = ratelimit.Limit{Name: "invitations_per_project_and_email", MaxCount: 5, Window: time.Hour}
)

func (s *Service) enqueueMail(write *access.Write, pending pendingInvitation) error {
	if err := senderLimit.Consume(write.Tx.DB, write.Now, write.Member.UserID.String()); err != nil {
		return err
	}
	if err := recipientLimit.Consume(write.Tx.DB, write.Now, pending.ProjectID.String()+" "+pending.Email); err != nil {
		return err
	}
	return s.platform.Jobs.Enqueue(write.Tx, MailJobKind, pending.ID)
}

// SendMail mails an invitation, unless it is no longer pending.
func (s *Service) SendMail(ctx context.Context, invitationID uuid.UUID) error {
	pending, err := loadPending(s.platform.DB.WithContext(ctx), invitationID)
	if apperror.HasStatus(err, http.StatusNotFound) {
		return nil
	}
	if err != nil {
		return err
	}

	firstStep := "sign up"
	if pending.InviteeID != nil {
		firstStep = "sign in"
	}
	message, err := mail.Compose(pending.Email, mail.Content{
		Subject: fmt.Sprintf("%s invited you to “%s” on Tercet", pending.InviterName, pending.ProjectName),
		Heading: "Join " + pending.ProjectName,
		Introduction: fmt.Sprintf("%s invited you to share this project's tasks, events and notes. "+
			"Open Tercet, %s as %s, and accept the invitation on the Projects screen.", pending.InviterName, firstStep, pending.Email),
		ActionLabel: "Open Tercet",
		ActionURL:   s.platform.Config.PublicURL + PagePath,
		Footnote:    "Not expecting this? You can ignore it: you join the project only if you accept.",
	})
	if err != nil {
		return err
	}
	err = s.platform.Mailer.Send(ctx, message)
	if mail.IsRecipientRejected(err) {
		// A mistyped address is nothing for the operator to repair, so it is not a failed job.
		s.platform.Logger.Warn("SMTP server rejected an invitation's recipient", "invitationId", invitationID, "error", err)
		return nil
	}
	return err
}
