/* biome-ignore-all lint/suspicious/noUnknownAtRules: Tailwind 3 defines @tailwind. */
@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--accent-9));
  outline-offset: 1px;
}

::selection {
  background-color: rgb(var(--accent-5));
}

input,
textarea {
  caret-color: rgb(var(--accent-9));
}
