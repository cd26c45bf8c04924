<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake calendars</title>
    <style>
      body { font: 15px/1.5 system-ui; margin: 2rem auto; max-width: 70rem; padding: 0 1rem; }
      form { display: flex; flex-wrap: wrap; gap: 0.5rem; align-items: center; margin: 0.5rem 0; }
      input, button, textarea { font: inherit; padding: 0.3rem 0.5rem; }
    </style>
  </head>
  <body>
    <h1>Fake calendars</h1>
    <p>
      Calendars appear once an account is connected in the app, and last until the server stops.
      Times are in UTC, and an all-day event ends at midnight after its last day.
      <a href="">Reload</a>
    </p>
    <main></main>

    <h2>Subscription</h2>
    <form id="subscription">
      <input name="email" type="email" aria-label="Email" placeholder="Email" required />
      <button value="pro">Make pro</button>
      <button value="free">Make free</button>
    </form>

    <template id="calendar">
      <section>
        <h2></h2>
        <button>Revoke this account’s access</button>
      </section>
    </template>
    <template id="event">
      <form>
        <input name="title" aria-label="Title" placeholder="Title" />
        <textarea name="body" aria-label="Description" placeholder="Description" rows="1"></textarea>
        <input name="start" type="datetime-local" aria-label="Start" required />
        <input name="end" type="datetime-local" aria-label="End" required />
        <label><input name="allDay" type="checkbox" /> All day</label>
        <button>Save</button>
        <button name="remove" type="button">Delete</button>
      </form>
    </template>

    <script type="module">
      const cloneTemplate = (id) => document.getElementById(id).content.firstElementChild.cloneNode(true);

      async function send(method, url, body) {
        const response = await fetch(url, { method, body: JSON.stringify(body) });
        if (response.ok) location.reload();
        else alert(await response.text());
      }

      function createEventForm(eventsUrl, event) {
        const form = cloneTemplate('event');
        const { title, body, start, end, allDay, remove } = form.elements;
        const url = event ? `${eventsUrl}/${event.id}` : eventsUrl;
        if (event) {
          title.value = event.title;
          body.value = event.body;
          start.value = event.start.slice(0, 16);
          end.value = event.end.slice(0, 16);
          allDay.checked = event.allDay;
        }
        const readTime = ({ value }) => (allDay.checked ? `${value.slice(0, 10)}T00:00:00Z` : `${value}:00Z`);
        remove.hidden = !event;
        remove.onclick = () => send('DELETE', url);
        form.onsubmit = (submission) => {
          submission.preventDefault();
          send(event ? 'PATCH' : 'POST', url, {
            title: title.value, body: body.value, start: readTime(start), end: readTime(end), allDay: allDay.checked,
          });
        };
        return form;
      }

      for (const provider of ['google', 'outlook']) {
        const providerUrl = `/dev/api/providers/${provider}`;
        for (const calendar of await (await fetch(`${providerUrl}/calendars`)).json()) {
          const section = cloneTemplate('calendar');
          const eventsUrl = `${providerUrl}/calendars/${encodeURIComponent(calendar.id)}/events`;
          section.querySelector('h2').textContent = `${calendar.name} (${provider}, ${calendar.account})`;
          section.querySelector('button').onclick = () =>
            send('POST', `${providerUrl}/accounts/${encodeURIComponent(calendar.account)}/revoke`);
          section.append(...[...calendar.events, undefined].map((event) => createEventForm(eventsUrl, event)));
          document.querySelector('main').append(section);
        }
      }

      document.getElementById('subscription').onsubmit = (submission) => {
        submission.preventDefault();
        send('POST', '/dev/api/subscription', {
          email: submission.target.elements.email.value, entitlement: submission.submitter.value,
        });
      };
    </script>
  </body>
</html>
