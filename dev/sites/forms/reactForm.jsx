import { useState } from 'react';
import { createRoot } from 'react-dom/client';

function ControlledInput({ label, name, type }) {
  const [value, setValue] = useState('');
  return (
    <p>
      <label>
        {label}
        <br />
        <input
          name={name}
          type={type}
          autoComplete={name}
          // The first character changes this prop, so React overwrites the attribute.
          spellCheck={value !== ''}
          value={value}
          onChange={(event) => setValue(event.target.value)}
        />
      </label>
    </p>
  );
}

createRoot(document.getElementById('root')).render(
  <form method="post" action="/submit">
    <ControlledInput label="User name" name="username" type="text" />
    <ControlledInput label="Password" name="current-password" type="password" />
    <button>Submit</button>
  </form>,
);
