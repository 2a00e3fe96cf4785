#!/usr/bin/env bash
# Checks the native code as far as that is possible without a mobile SDK. Needs g++ and xmllint.
set -euo pipefail
cd "$(dirname "$0")/.."

module_directory=modules/camera-io
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

echo 'Comparing the Nitro bindings with their specs'
(cd "$module_directory" && npx nitrogen --out "$output_directory/generated" >/dev/null)
diff --recursive --brief "$module_directory/nitrogen/generated" "$output_directory/generated"

echo 'Compiling the UDP socket against the Nitro headers'
nitro_directory=$output_directory/NitroModules
mkdir "$nitro_directory"
find node_modules/react-native-nitro-modules/cpp -name '*.hpp' -exec cp {} "$nitro_directory" \;
# Nitro's headers rely on libc++ to include <unordered_map>.
g++ -std=c++20 -Wall -Wextra -Werror -fsyntax-only -include unordered_map \
  -isystem "$output_directory" \
  -isystem node_modules/react-native/ReactCommon/jsi \
  -isystem "$module_directory/nitrogen/generated/shared/c++" \
  "$module_directory/cpp/HybridUdpSocket.cpp"

echo 'Testing the UDP socket on 127.0.0.1'
g++ -std=c++20 -Wall -Wextra -Werror -pthread -I "$module_directory/cpp" \
  "$module_directory/cpp/DatagramSocket.cpp" "$module_directory/test/DatagramSocketTest.cpp" \
  -o "$output_directory/DatagramSocketTest"
"$output_directory/DatagramSocketTest"

echo 'Parsing the Kotlin and Swift sources'
# The parser marks a missing token with an empty node, and other syntax errors with ERROR.
rule="{any: [{kind: ERROR}, {kind: source_file, has: {regex: '^$', stopBy: end}}]}"
for language in kotlin swift; do
  npx ast-grep scan android ios "$module_directory/android" "$module_directory/ios" \
    --inline-rules "{id: syntax-error, language: $language, severity: error, rule: $rule}"
done

echo 'Parsing the manifest, resources and property lists'
git ls-files -z '*.xml' '*.plist' '*.entitlements' '*.storyboard' '*.xcprivacy' '*.xcscheme' |
  xargs -0 xmllint --nonet --noout

echo 'Checking autolinking and the Xcode project'
npx tsx scripts/checkNativeProjects.ts
