buildscript {
  repositories { mavenCentral() }
  dependencies {
    classpath "org.jetbrains.kotlin.plugin.compose:org.jetbrains.kotlin.plugin.compose.gradle.plugin:${kotlinVersion}"
  }
}

apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'org.jetbrains.kotlin.plugin.compose'

// The Data Layer connects only apps with the same application id and signing key.
evaluationDependsOn(':app')
def phone = project(':app').android

android {
  namespace 'app.readback.wear'
  compileSdk rootProject.ext.compileSdkVersion

  defaultConfig {
    applicationId phone.defaultConfig.applicationId
    minSdkVersion 30
    targetSdkVersion rootProject.ext.targetSdkVersion
    // Google Play needs a version code that no phone build uses.
    versionCode 1000000 + phone.defaultConfig.versionCode
    versionName phone.defaultConfig.versionName
  }

  buildTypes {
    debug { signingConfig phone.buildTypes.debug.signingConfig }
    release { signingConfig phone.buildTypes.release.signingConfig }
  }

  buildFeatures { compose true }

  compileOptions {
    sourceCompatibility JavaVersion.VERSION_17
    targetCompatibility JavaVersion.VERSION_17
  }

  sourceSets.main {
    java.srcDir '../../modules/readback/android/src/shared/java'
    // Prebuild copies the phone app's fonts and icons here.
    res.srcDir "$rootDir/wear-resources"
  }
}

kotlin { jvmToolchain(17) }

dependencies {
  implementation 'androidx.activity:activity-compose:1.10.1'
  implementation 'androidx.compose.material:material-icons-core:1.7.8'
  implementation 'androidx.core:core-ktx:1.17.0'
  // Google Play services asks for a Fragment version that predates the Activity Result API.
  implementation 'androidx.fragment:fragment:1.8.9'
  implementation 'androidx.health:health-services-client:1.1.0-alpha05'
  implementation 'androidx.lifecycle:lifecycle-service:2.9.3'
  implementation 'androidx.wear.compose:compose-foundation:1.4.1'
  implementation 'androidx.wear.compose:compose-material:1.4.1'
  implementation 'androidx.wear:wear-phone-interactions:1.1.0'
  implementation 'com.google.android.gms:play-services-wearable:19.0.0'
  implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-android:1.10.2'
  implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-guava:1.10.2'
  implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-play-services:1.10.2'
}
