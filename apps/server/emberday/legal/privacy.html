<p>Emberday has no advertising or analytics, and sells no data.</p>

<h2>What the server stores</h2>
<ul>
  <li>Your identity provider’s id for you. Your email address and password are not stored.</li>
  <li>Your profile: display name, time zone, friend code, preferences and when Pro ends.</li>
  <li>Your routines, tasks, goals, completions and notes, and the XP, streaks and achievements that follow from them. A deleted item is kept, marked as deleted, so that your history and other devices stay correct.</li>
  <li>Your coach conversations, focus sessions, experiments, reviews and time capsules.</li>
  <li>Your friends, challenges, blocks and reports, and recent failed attempts to enter a code.</li>
  <li>For each signed-in device, a hash of its session token and its push token, and a record of the notifications sent.</li>
</ul>

<h2>What stays on your device</h2>
<p>Your background photo, drafts and reminder switch. Signing out removes your account’s data from the device.</p>

<h2>What other people see</h2>
<p>Friends and challenge members see your display name, level, weekly XP and highest current streak. Challenge members also see your progress in that challenge. You appear on the global leaderboard unless you turn that off. If you share your schedule, friends with Pro see your routine and task titles and their times. Nobody else sees your notes, conversations or letters.</p>

<h2>The coach</h2>
<p>The coach reads your routines, tasks, goals, streaks and last 14 days of completions. Reviews and experiment insights read the figures they describe. The coach never reads your notes, your letters or your friends’ data. It runs on servers of Emberday’s operator, and nothing goes to an AI vendor.</p>

<h2>Notifications</h2>
<p>If you allow them, coach notifications pass through Expo’s push service and Apple or Google, and can name a routine. Reminders are scheduled on your device.</p>

<h2>Export and deletion</h2>
<p>You can export your data in Settings. If you ask for deletion there, you are signed out everywhere and hidden from other people at once, and everything is erased within 30 days. Signing in before then cancels the request.</p>
