.workbench {
  --muted: light-dark(#f2f2f7, #2c2c2e);
  --secondary: light-dark(#66666b, #a6a6ac);
  display: flex;
  flex: 1;
  gap: 40px;
  align-items: safe center;
  justify-content: safe center;
  min-height: 0;
  padding: 24px;
  overflow: auto;
  background: light-dark(#e9e9ee, #0b0b0d);
  font: 13px/18px Inter-Medium;
}

.phone {
  flex: none;
  max-height: calc(100vh - 68px);
  border: 10px solid #1c1c1e;
  border-radius: 52px;
  box-shadow:
    0 0 0 2px #55555a,
    0 24px 60px #00000040;

  &[width='320'] {
    border-radius: 20px;
  }
}

.panel {
  display: grid;
  flex: none;
  gap: 14px;
  width: 290px;
  padding: 20px;
  border-radius: 22px;
  background: light-dark(#ffffff, #1c1c1e);

  h1 {
    margin: 0;
    font: 20px Inter-Bold;
  }

  fieldset {
    display: grid;
    gap: 6px;
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend {
    padding: 0 0 6px;
    color: var(--secondary);
    font: 11px Inter-SemiBold;
    letter-spacing: 0.6px;
    text-transform: uppercase;
  }

  button,
  input {
    padding: 6px 10px;
    border: 0;
    border-radius: 8px;
    background: var(--muted);
    font: inherit;
  }

  button {
    cursor: pointer;
  }

  input:focus {
    outline: 2px solid #0761e0;
  }

  small {
    color: var(--secondary);
  }

  a {
    color: light-dark(#0761e0, #6aaeff);
    text-decoration: none;
  }

  [role='alert'] {
    margin: 0;
    color: light-dark(#c9251b, #ff7a70);
  }

  footer,
  .logins button {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  .logins {
    display: grid;
    gap: 4px;
  }

  .segments {
    display: flex;
    padding: 2px;
    border-radius: 10px;
    background: var(--muted);
  }

  .segments button {
    flex: auto;
  }

  [aria-pressed='true'] {
    background: #0761e0;
    color: #ffffff;
  }
}
