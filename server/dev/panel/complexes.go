package panel

import (
	"context"
	"net/url"

	"github.com/jackc/pgx/v5"

	"madang/server/internal/complexes"
	"madang/server/internal/memberships"
	"madang/server/internal/platform/mail"
)

// addComplexControls creates a complex without units, as the operator does, and mails its first manager's code.
func (p *Panel) addComplexControls() {
	p.Actions["create-complex"] = Action{
		Fields: map[string]string{"name": "새봄마을 1단지", "managerEmail": "new-manager@madang.test"},
		Run: func(ctx context.Context, values url.Values) error {
			return p.demo.RunTransaction(ctx, func(tx pgx.Tx) error {
				now := p.demo.Clock.Now()
				complexID, err := complexes.Create(ctx, tx, now, complexes.Definition{
					Name: values.Get("name"), Address: "경기도 화성시 새봄로 1", Latitude: 37.2, Longitude: 127.1, Timezone: "Asia/Seoul",
				})
				if err != nil {
					return err
				}
				code, err := memberships.InviteStaff(ctx, tx, now, complexID, "manager")
				if err != nil {
					return err
				}
				return p.fakes.Mailer.Send(ctx, mail.Message{To: values.Get("managerEmail"), Subject: "Manager invitation code", Body: code})
			})
		},
	}
}
