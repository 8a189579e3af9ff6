fn main() {
    // `rust_i18n::i18n!` embeds this directory without registering it as a build input.
    println!("cargo::rerun-if-changed=locales");
}
