fn main() {
    // `include_dir!` embeds this directory without registering it as a build input.
    println!("cargo::rerun-if-changed=sql");
}
