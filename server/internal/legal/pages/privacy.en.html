<!doctype html>
<html lang="en">
{{template "head" "Madang privacy policy"}}
{{template "navigation.en"}}
<main>
<h1>Madang privacy policy</h1>
<p class="note">Version {{.Version}}</p>
<h2>1. What we process, and why</h2>
<ul>
  <li>To sign you in: email, a hash of your password, nickname, an optional photo and device names</li>
  <li>To verify you: name, phone number, unit, relation to the household, and move-in and move-out dates</li>
  <li>For the complex's features: door records, plates, fees, votes, bookings, complaints, posts, chats and call history</li>
  <li>For notifications and support: push tokens, tickets, crash reports and server logs</li>
</ul>
<p>Your location is used on your phone and is not sent to the server. Calls are not recorded. Every device permission is optional.</p>
<h2>2. Who sees it</h2>
<p>Neighbours see only your nickname and photo. Your household sees your name, and the complex's staff see your name and number where their work needs it. Notifications pass through Apple's and Google's push services, and crash reports go to Sentry. We do not sell personal data.</p>
<h2>3. How long we keep it</h2>
<table>
  <tr><th>Data</th><th>Period</th></tr>
  <tr><td>Account</td><td>Until you delete it</td></tr>
  <tr><td>Verification details</td><td>Until you delete the account, and at most 5 years after you move out</td></tr>
  <tr><td>Posts, comments and chats</td><td>Until deleted. You can delete them with your account.</td></tr>
  <tr><td>Rejected requests</td><td>30 days</td></tr>
  <tr><td>Door records, call history and notifications</td><td>90 days</td></tr>
  <tr><td>Visitor, gate and parcel records</td><td>180 days</td></tr>
  <tr><td>Facility, move and inspection bookings</td><td>2 years</td></tr>
  <tr><td>Closed complaints, support tickets and the staff audit log</td><td>3 years</td></tr>
  <tr><td>Fee, vote, vehicle and fire inspection records</td><td>5 years</td></tr>
</table>
<h2>4. Advertising</h2>
<p>Advertising is sent only if you opt in, is labelled (광고), and is not sent from 21:00 to 08:00. You can withdraw in the notification settings.</p>
<h2>5. Your rights</h2>
<p>You can delete your account in the app or on the <a href="account-deletion?language=en">account deletion page</a>. To see, correct or restrict your data, write to {{template "contact" .}}.</p>
</main>
</html>
