<p>Emberday has no advertising or analytics, and sells no data.</p>

<h2>What the server stores</h2>
<ul>
  <li>Your identity provider, its id for you, and when you joined. Your email address and password are not stored.</li>
  <li>Your profile: display name, time zone, friend code, coach personality, appearance, privacy and notification choices, and when Pro ends. Your app store keeps your payment details; Emberday never sees them.</li>
  <li>Your routines, tasks, subtasks, goals, completions and notes, including those that you import, and the XP, streaks and achievements that follow from them.</li>
  <li>Your coach conversations, and how many messages you sent on the last day that you chatted.</li>
  <li>Your focus sessions, experiments with their scores, and reviews.</li>
  <li>Your time capsules. The server holds a sealed letter back until its date. The letter is not end-to-end encrypted.</li>
  <li>Your friends, the people you blocked, your challenges and the tasks that you chose for them, your reports, and the times of your latest failed attempts to enter a code.</li>
  <li>For each signed-in device: a hash of its session token, when it was last used, and its push token.</li>
  <li>The coach notifications sent to you, and which milestones they have covered.</li>
</ul>

<h2>What stays on your device</h2>
<p>Your background photo, draft letter, reminder switch and focus timer settings never leave it. It also holds a copy of your data, so that Emberday works offline. Signing out removes all of this.</p>

<h2>What other people see</h2>
<ul>
  <li>Everyone can see your display name, level and weekly XP on the global leaderboard, unless you turn that off.</li>
  <li>Friends see those three and your highest current streak. Anyone who has your friend code can add you.</li>
  <li>If you share your schedule, friends with Pro see your routine and task titles, with their days and reminder times.</li>
  <li>Members of a challenge see your display name and your progress in it. Anyone who has its invite code can see the challenge and its owner’s name.</li>
  <li>Emberday’s operator reads each report, with the name or coach reply that it is about.</li>
</ul>
<p>No other user sees your notes, conversations or letters.</p>

<h2>The coach</h2>
<p>The coach reads your recent messages, routines, tasks, goals, streaks and last 14 days of completions. Reviews and experiment insights read the figures they describe. The coach never reads your notes, your letters or your friends’ data. It runs on servers of Emberday’s operator, and nothing goes to an AI vendor.</p>

<h2>Notifications</h2>
<p>If you allow them, coach notifications pass through Expo’s push service and Apple or Google, and can name a routine. Reminders, timer alerts and time capsule alerts are scheduled on your device.</p>

<h2>How long data is kept</h2>
<p>A device’s session is removed when you sign out, or 90 days after its last use. The record of a sent notification is removed after 3 days. Your other data is kept as long as your account. A routine, task or other item that you delete stays on the server, marked as deleted, so that your history and other devices stay correct. When you delete a time capsule, its letter is erased from the server as soon as your device syncs, and only its dates remain.</p>

<h2>Export and deletion</h2>
<p>You can export your data in Settings. The text of a sealed letter is left out until you open it.</p>
<p>If you ask for deletion there, you are signed out everywhere and hidden from other people at once, and your account and its data are erased within 30 days. Signing in within 29 days cancels the request. A challenge that you created stays for its other members, without your name.</p>
