<!doctype html>
<html lang="en">
{{template "head" "Madang terms of service"}}
{{template "navigation.en"}}
<main>
<h1>Madang terms of service</h1>
<p class="note">Version {{.Version}}</p>
<h2>1. The service</h2>
<p>Madang connects the residents of an apartment complex with its office. Each office publishes, and is responsible for, its notices, fees and votes.</p>
<h2>2. Accounts and verification</h2>
<p>You must be 14 or older. A complex's features open once its office approves you or you enter an invitation code, and close when you move out. Do not give your account or a code to anyone else.</p>
<h2>3. Your posts</h2>
<p>You keep the rights to what you post and are responsible for it. Abuse, harassment, illegal trade and publishing other people's personal data are not allowed. Anyone can report posts and users or block a user. Reported posts can be hidden or deleted, and their authors restricted.</p>
<h2>4. Trade and payment</h2>
<p>The app takes no payments. Second-hand sales and shop purchases are between you and the seller.</p>
<h2>5. Electronic votes</h2>
<p>The effect of a vote depends on the complex's bylaws and the law.</p>
<h2>6. Doors and devices</h2>
<p>Opening doors, calls and device control depend on the network and the complex's equipment, and can fail. Keep another way to get in, and call 119 or 112 in an emergency.</p>
<h2>7. Leaving</h2>
<p>You can delete your account at any time under My in the app, or on the <a href="account-deletion?language=en">account deletion page</a>.</p>
<h2>8. Changes and contact</h2>
<p>We announce changes before they apply. The law of the Republic of Korea governs these terms. Contact: {{template "contact" .}}</p>
</main>
</html>
