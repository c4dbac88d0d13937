"""Where the demo's source data is."""

from pathlib import Path

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]
NODE_MODULES = REPOSITORY_ROOT / "node_modules"
