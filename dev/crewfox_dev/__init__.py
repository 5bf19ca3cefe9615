"""Development tooling for the server. The `crewfox` package never imports it."""
