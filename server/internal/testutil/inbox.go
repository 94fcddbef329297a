package testutil

// ListNotificationLinks returns the link of each notification in the user's inbox, oldest first.
func (c *Client) ListNotificationLinks() []string {
	return QueryValue[[]string](c.server, `
		SELECT coalesce(array_agg(link ORDER BY item.delivered_at), '{}')
		FROM inbox_items item JOIN notifications ON id = notification_id WHERE user_id = $1`, c.UserID)
}
