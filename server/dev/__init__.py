"""Development tooling: the entry point with fakes, and the demo data. Not part of the wheel."""
