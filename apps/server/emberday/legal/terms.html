<p>These terms apply when you use Emberday.</p>

<h2>Your account</h2>
<p>You sign in through an identity provider. What you write in Emberday stays yours, and you can export or delete it in Settings. The <a href="privacy">privacy policy</a> says what is stored and who sees it.</p>

<h2>Other people</h2>
<p>Don’t use a name, routine or challenge to harass, impersonate or offend anyone. You can block and report other people. Accounts that break this rule may be closed.</p>

<h2>The coach</h2>
<p>The coach is software and can be wrong. It gives no medical advice and is not an emergency service. It changes nothing until you confirm, and you can report any reply.</p>

<h2>Emberday Pro</h2>
<p>Where Pro can be bought, your app store bills it monthly or yearly, and it renews until you cancel it there. If you cancel, you keep Pro until the paid period ends, and your data stays readable afterwards. Deleting your account does not cancel store billing. Coach messages are limited to 5 a day, or 200 with Pro.</p>

<h2>Time capsules</h2>
<p>A sealed letter can be deleted, but it cannot be changed, or read before its date.</p>

<h2>Availability</h2>
<p>Emberday is provided as it is. Routines work offline; syncing, the coach, social features and opening a letter need a connection and may sometimes be unavailable.</p>
