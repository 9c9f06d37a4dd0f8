# Sourced by the other scripts: puts a new enough Node on PATH and installs the packages.
cd "$(dirname "${BASH_SOURCE[0]}")/.."

export EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1 ORT_DISABLE_TELEMETRY=1
# The package holds the CPU build; its install script would only fetch CUDA.
export ONNXRUNTIME_NODE_INSTALL=skip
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
  echo "$wanted" >"$stamp"
}

find_chromium() {
  command -v "${CHROMIUM:-chromium}" || command -v chromium-browser || command -v google-chrome
}

# Leaves CHROMIUM empty where Playwright's own copy is to be used.
install_chromium() {
  if ! find_chromium >/dev/null && [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; then
    apt-get update -qq && apt-get install -y -qq chromium fonts-noto-cjk fonts-noto-color-emoji
  fi
  CHROMIUM=$(find_chromium) || npx playwright install chromium || {
    echo "The browser tests need Chromium. Install it, or set CHROMIUM to its path." >&2
    exit 1
  }
  export CHROMIUM
}
