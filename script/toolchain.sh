# Sourced by the other scripts: puts a new enough Node on PATH and installs the packages.
cd "$(dirname "${BASH_SOURCE[0]}")/.."

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 ORT_DISABLE_TELEMETRY=1
export PATH="$PWD/.toolchain/node/bin:$PATH"

node_is_new_enough() {
  node -e 'const [a, b] = process.versions.node.split(".").map(Number); process.exit(a > 22 || (a === 22 && b >= 19) ? 0 : 1)' 2>/dev/null
}

install_node() {
  node_is_new_enough && return
  local conda
  if ! conda=$(command -v micromamba || command -v conda); then
    echo "This project needs Node.js 22.19 or newer. Install Node.js 24 and run this again." >&2
    exit 1
  fi
  echo "Installing Node.js 24 into .toolchain/"
  "$conda" create --yes --quiet --prefix "$PWD/.toolchain/node" --override-channels --channel conda-forge nodejs=24
  hash -r
}

install_packages() {
  local wanted stamp=node_modules/.installed
  wanted=$(cat package-lock.json patches/*.patch | cksum)
  [ "$(cat "$stamp" 2>/dev/null)" = "$wanted" ] && return
  npm ci --no-audit
  # `npm run` looks here first, so the project's commands get this Node from any shell.
  if [ -x .toolchain/node/bin/node ]; then ln -s ../../.toolchain/node/bin/node node_modules/.bin/node; fi
  echo "$wanted" >"$stamp"
}

has_chromium() {
  command -v "${CHROMIUM:-chromium}" || command -v chromium-browser || command -v google-chrome
} >/dev/null

install_chromium() {
  if ! has_chromium && [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; then
    apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium fonts-noto-cjk fonts-noto-color-emoji || true
  fi
  has_chromium || npx playwright install chromium || {
    echo "The browser tests need Chromium. Install it, or set CHROMIUM to its path." >&2
    exit 1
  }
}
