import { SWITCHES, type SwitchName } from './switches';

/** A page with a radio button for each switch. */
export function renderSwitchPage(activeName: SwitchName): string {
  const options = Object.entries(SWITCHES).map(
    ([name, { description }]) => `
      <p><label>
        <input type="radio" name="name" value="${name}" ${name === activeName ? 'checked' : ''}>
        <b>${name}</b>: ${description}
      </label></p>`,
  );
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <title>Ovalo fake server</title>
    <body style="font: 16px system-ui; margin: 2em">
    <h1>Ovalo fake server</h1>
    <form method="post" action="/switch" onchange="this.submit()">${options.join('')}</form>`;
}
